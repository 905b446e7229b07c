import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ControlProps } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { INSET } from '@/constants/layout';

export function CheckRow({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Icon name={value ? 'check-square' : 'square'} size={20} color={value ? 'done' : 'text'} />
      <Text color={value ? 'done' : 'text'}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: INSET, padding: INSET },
});
