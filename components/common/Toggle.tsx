import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GAP, INSET } from '@/constants/layout';

import type { ControlProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Toggle({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isSelected={value}
      style={styles.toggle}
      onPress={() => onChange(!value)}
    >
      <Text isStrong={value}>{value ? 'On' : 'Off'}</Text>
      <Icon name={value ? 'toggle-right' : 'toggle-left'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'stretch',
    gap: GAP,
    minWidth: 88,
    paddingHorizontal: INSET,
  },
});
