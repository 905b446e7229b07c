import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GAP, INSET } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function Choice({ role, label, isChecked, onPress }: ChoiceProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      isSelected={isChecked}
      style={[styles.choice, isChecked && styles.checked]}
      onPress={onPress}
    >
      {isChecked && <Icon name="check" size={14} />}
      <Text isCentered isStrong={isChecked}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: INSET + 2,
    paddingVertical: GAP,
  },
  // Less padding offsets the check mark, so that a wrapped row rarely reflows on a tap.
  checked: { paddingHorizontal: GAP },
});
