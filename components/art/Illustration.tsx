import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import { listIntegers } from '@/domain/arrays';

import { buildHexagonPath } from './hexagon';

function FieldDrawing(): ReactElement {
  const { palette } = useTheme();
  return (
    <>
      <Path d="M116 120a34 34 0 0 1 68 0" fill={palette.input} />
      {[52, 72, 94].map((radius, index) => (
        <Path
          key={radius}
          d={`M${150 - radius} 120a${radius} ${radius} 0 0 1 ${2 * radius} 0`}
          strokeOpacity={0.45 - 0.15 * index}
        />
      ))}
      <Path d="M10 120H290" />
      {listIntegers(-5, 5).map((offset) => (
        <Path
          key={offset}
          d={`M${150 + 11 * offset} 130L${150 + 28 * offset} ${222 - 1.6 * offset ** 2}`}
          strokeOpacity={1 - 0.14 * Math.abs(offset)}
        />
      ))}
    </>
  );
}

function ValuesDrawing(): ReactElement {
  const { palette } = useTheme();
  return (
    <>
      {[50, 80, 110].map((radius, index) => (
        <Circle key={radius} cx={150} cy={120} r={radius} strokeOpacity={0.7 - 0.25 * index} />
      ))}
      <Path d={buildHexagonPath(150, 120, 26)} fill={palette.line} />
      <G fill={palette.gradientEnd}>
        <Path d={buildHexagonPath(190, 90, 12)} />
        <Path d={buildHexagonPath(86, 168, 12)} />
        <Path d={buildHexagonPath(102, 56, 12)} />
        <Path d={buildHexagonPath(238, 186, 12)} strokeDasharray="2 4" />
        <Path d={buildHexagonPath(42, 100, 12)} strokeDasharray="2 4" />
      </G>
    </>
  );
}

function MonthDrawing(): ReactElement {
  const { palette } = useTheme();
  return (
    <>
      {listIntegers(0, 29).map((index) => {
        const row = Math.floor(index / 6);
        const centerX = 32 + 43 * (index % 6) + 21.5 * (row % 2);
        return (
          <Path
            key={index}
            d={buildHexagonPath(centerX, 45 + 37.5 * row, 21)}
            fill={palette.line}
            fillOpacity={(1 - index / 29) ** 2}
          />
        );
      })}
    </>
  );
}

const DRAWINGS = { field: FieldDrawing, values: ValuesDrawing, month: MonthDrawing };
export type IllustrationName = keyof typeof DRAWINGS;

/** Decorative. It takes the free vertical space of its page. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { palette } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox="0 0 300 240">
          <G fill="none" stroke={palette.line} strokeLinecap="round" strokeLinejoin="round">
            <Drawing />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 140 },
  canvas: { position: 'absolute', top: 8, bottom: 8, left: 24, right: 24 },
});
