import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; palette: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, palette: PALETTES[scheme] };
}

/** Builds one style sheet per color scheme, and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
