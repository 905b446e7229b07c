import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { Caption } from '@/components/common/Text';
import { useTheme } from '@/components/theme';
import { GAP } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { formatNumber } from '@/domain/text';

import { buildBarsPath, buildDotsPath, buildLinePath, getPlotY } from './chartPaths';

const PLOT_HEIGHT = 110;
/** Half a label, which centers each label of the y axis on its grid line. */
const PLOT_PADDING = TYPE_SCALE.caption.lineHeight / 2;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_PADDING;
const MAX_POINTS_WITH_LARGE_DOTS = 31;

export interface ChartProps {
  kind: 'bars' | 'line';
  /** The accessible name. */
  description: string;
  amounts: readonly (number | null)[];
  minAmount: number;
  maxAmount: number;
  /** One label per amount, or two for the ends of the axis. */
  xLabels: readonly string[];
}

export function Chart({ kind, description, xLabels, ...data }: ChartProps): ReactElement {
  const { palette } = useTheme();
  const [width, setWidth] = useState(0);
  const plot = { ...data, width, height: PLOT_HEIGHT };
  const ticks = [data.maxAmount, (data.minAmount + data.maxAmount) / 2, data.minAmount];
  const gridPath = ticks.map((tick) => `M0 ${getPlotY(plot, tick)}H${width}`).join('');
  const dotSize = data.amounts.length <= MAX_POINTS_WITH_LARGE_DOTS ? 7 : 2.5;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.yAxis}>
        {ticks.map((tick) => (
          <Caption key={tick} maxFontSizeMultiplier={1.4}>
            {formatNumber(tick)}
          </Caption>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          <G transform={`translate(0 ${PLOT_PADDING})`}>
            <Path d={gridPath} stroke={palette.line} strokeOpacity={0.25} />
            {kind === 'bars' ? (
              <Path d={buildBarsPath(plot)} fill={palette.line} />
            ) : (
              <G fill="none" stroke={palette.line} strokeLinecap="round" strokeLinejoin="round">
                <Path d={buildLinePath(plot)} strokeWidth={1.5} />
                <Path d={buildDotsPath(plot)} strokeWidth={dotSize} />
              </G>
            )}
          </G>
        </Svg>
        <View style={styles.xAxis}>
          {xLabels.map((label) => (
            <Caption
              key={label}
              maxFontSizeMultiplier={1.4}
              style={xLabels.length > 2 && styles.columnLabel}
            >
              {label}
            </Caption>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: GAP },
  plot: { flex: 1 },
  yAxis: {
    height: CHART_HEIGHT,
    minWidth: 20,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  columnLabel: { flex: 1, textAlign: 'center' },
});
