import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; palette: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, palette: PALETTES[scheme] };
}

/** Returns a hook for the style sheet of the active color scheme, which is built on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const { scheme, palette } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(defineStyles(palette)));
  };
}
