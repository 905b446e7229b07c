import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { createStylesHook } from '@/components/theme';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';

export type TextColor = 'text' | 'secondaryText' | 'inverseText' | 'done' | 'error';

interface TextProps extends NativeTextProps {
  size?: keyof typeof TYPE_SCALE;
  color?: TextColor;
  isStrong?: boolean;
  isCentered?: boolean;
}

export function Text({
  size = 'body',
  color = 'text',
  isStrong = false,
  isCentered = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      style={[
        styles.base,
        styles[size],
        colorStyles[color],
        isStrong && styles.strong,
        isCentered && styles.centered,
        style,
      ]}
      {...nativeProps}
    />
  );
}

/** Small secondary text: labels, metadata and hints. */
export function Caption(props: TextProps): ReactElement {
  return <Text size="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  base: { fontFamily: FONT_FAMILIES.regular, flexShrink: 1 },
  strong: { fontFamily: FONT_FAMILIES.strong },
  centered: { textAlign: 'center' },
});

const useColorStyles = createStylesHook((palette) => ({
  text: { color: palette.text },
  secondaryText: { color: palette.secondaryText },
  inverseText: { color: palette.inverseText },
  done: { color: palette.done },
  error: { color: palette.error },
}));
