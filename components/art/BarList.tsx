import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SplitRow } from '@/components/common/layout';
import { Caption, Text } from '@/components/common/Text';
import { createStylesHook } from '@/components/theme';
import { GAP } from '@/constants/layout';
import { formatDuration } from '@/domain/text';

interface Bar {
  label: string;
  amount: number;
  amountLabel: string;
}

export function createDurationBar(label: string, minutes: number): Bar {
  return { label, amount: minutes, amountLabel: minutes > 0 ? formatDuration(minutes) : 'none' };
}

interface BarListProps {
  bars: readonly Bar[];
  /** The amount that fills a track. Defaults to the largest amount in `bars`. */
  maxAmount?: number;
}

export function BarList({
  bars,
  maxAmount = Math.max(1, ...bars.map((bar) => bar.amount)),
}: BarListProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {bars.map(({ label, amount, amountLabel }) => (
        <View key={label} accessible role="listitem" style={styles.row}>
          <SplitRow accessory={<Caption>{amountLabel}</Caption>}>
            <Text>{label}</Text>
          </SplitRow>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * amount) / maxAmount}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  list: { gap: GAP },
  row: { gap: 2 },
  track: { borderRadius: 3, backgroundColor: palette.input },
  fill: { height: 10, borderRadius: 3, backgroundColor: palette.line },
}));
