import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/components/theme';
import { LINE_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';

import { isSecondTap } from './doubleTap';

interface TouchableProps extends PressableProps {
  hasOutline?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: minimum touch size, outline, and pressed and selected states. */
export function Touchable({
  hasOutline = true,
  isSelected = false,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.base,
        hasOutline && styles.outlined,
        isSelected && styles.selected,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
      onPress={(event) => {
        if (!isSecondTap(event)) onPress();
      }}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS },
  outlined: { borderWidth: LINE_WIDTH, borderColor: palette.line },
  // An inset stroke thickens the outline without changing the control's size.
  selected: { backgroundColor: palette.input, boxShadow: `inset 0 0 0 1px ${palette.line}` },
  dimmed: { opacity: 0.55 },
}));
