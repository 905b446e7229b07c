import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createStylesHook } from '@/components/theme';
import { GAP, RADIUS } from '@/constants/layout';

/** Names the value that something serves. */
export function Tag({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Icon name="hexagon" size={11} />
      <Text size="caption">{label}</Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: GAP,
    paddingVertical: 3,
    borderRadius: RADIUS,
    backgroundColor: palette.input,
  },
}));
