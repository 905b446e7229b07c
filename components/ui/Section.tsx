import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/Text';
import { GAP } from '@/constants/layout';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A titled group of rows. It renders nothing when it has no rows. */
export function Section({ title, children }: SectionProps): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Caption role="heading" aria-level={2}>
        {title}
      </Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: GAP, paddingTop: GAP / 2 } });
