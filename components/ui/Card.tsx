import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SplitRow } from '@/components/common/layout';
import { Caption, Text } from '@/components/common/Text';
import { createStylesHook } from '@/components/theme';
import { GAP, INSET, RADIUS } from '@/constants/layout';

interface CardProps {
  label?: string;
  /** Rendered beside `label`. */
  accessory?: ReactNode;
  title?: string;
  children: ReactNode;
}

/** A tinted panel of information. It is never tappable itself. */
export function Card({ label, accessory, title, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {label !== undefined && (
        <SplitRow accessory={accessory}>
          <Caption>{label}</Caption>
        </SplitRow>
      )}
      {title !== undefined && (
        <Text role="heading" aria-level={2} size="heading" isStrong>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: GAP, padding: INSET, borderRadius: RADIUS, backgroundColor: palette.card },
}));
