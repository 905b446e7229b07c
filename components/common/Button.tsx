import type { ReactElement } from 'react';

import { createStylesHook } from '@/components/theme';
import { BUTTON_HEIGHT, GAP, INSET } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { outlined: 'text', filled: 'inverseText', destructive: 'error' } as const;

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'outlined',
  isCompact = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={[styles.base, !isCompact && styles.fullSize, styles[variant]]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text isCentered color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress(): void;
}

export function IconButton({ label, icon, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.base} onPress={onPress}>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    maxWidth: '100%',
    paddingHorizontal: INSET + 2,
    paddingVertical: GAP,
  },
  fullSize: { minHeight: BUTTON_HEIGHT },
  outlined: {},
  filled: { backgroundColor: palette.text, borderColor: palette.text },
  destructive: { borderColor: palette.error },
}));
