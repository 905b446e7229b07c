import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/constants/layout';

/** Takes the free vertical space, which moves everything after it within reach of the thumb. */
export function Spacer(): ReactElement {
  return <View style={styles.spacer} />;
}

export function WrapRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrapRow}>{children}</View>;
}

interface SplitRowProps {
  /** Sits at the end of the row, and wraps below `children` when the row is too narrow. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function SplitRow({ accessory, children }: SplitRowProps): ReactElement {
  return (
    <View style={styles.wrapRow}>
      <View style={styles.splitContent}>{children}</View>
      {accessory}
    </View>
  );
}

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Equal columns. A cell whose content needs more width, as with large text, wraps instead. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  // Rounded down, so that the cells of one row never add up to more than 100 %.
  const minWidth = `${Math.floor(9990 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { minWidth }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, marginBottom: -GAP },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP },
  splitContent: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { flexGrow: 1, flexShrink: 1, padding: GAP / 2 },
});
