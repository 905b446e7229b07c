import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { GAP, INSET } from '@/constants/layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
}

export function EmptyState({ icon, title, hint }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={28} color="secondaryText" />
      <Text size="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.text}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    padding: 2 * INSET,
  },
  text: { alignSelf: 'stretch' },
});
