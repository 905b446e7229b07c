import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/components/theme';

interface ProgressTicksProps {
  tickCount: number;
  activeCount: number;
}

/** Decorative: the heading beside it states the same progress in words. */
export function ProgressTicks({ tickCount, activeCount }: ProgressTicksProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: tickCount }, (_, index) => (
        <View key={index} style={[styles.tick, index < activeCount && styles.activeTick]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', gap: 3 },
  tick: { flex: 1, height: 6, borderRadius: 2, backgroundColor: palette.input },
  activeTick: { backgroundColor: palette.line },
}));
