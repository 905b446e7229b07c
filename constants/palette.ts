export type ColorScheme = 'light' | 'dark';

type HexColor = `#${string}`;

export interface Palette {
  gradientStart: HexColor;
  gradientEnd: HexColor;
  /** Body text, and the background of a filled button. */
  text: HexColor;
  secondaryText: HexColor;
  /** Text on a filled button. */
  inverseText: HexColor;
  line: HexColor;
  /** `line` at 7 % opacity. */
  card: HexColor;
  /** `line` at 12 % opacity. */
  input: HexColor;
  done: HexColor;
  error: HexColor;
  backdrop: HexColor;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    gradientStart: '#E6E3FC',
    gradientEnd: '#D0C9F8',
    text: '#150B52',
    secondaryText: '#3D3378',
    inverseText: '#E6E3FC',
    line: '#150B52',
    card: '#150B5212',
    input: '#150B521F',
    done: '#064A37',
    error: '#850B18',
    backdrop: '#07061A80',
  },
  dark: {
    gradientStart: '#07061A',
    gradientEnd: '#120D33',
    text: '#D2CBFF',
    secondaryText: '#A69CE4',
    inverseText: '#07061A',
    line: '#8B7CF5',
    card: '#8B7CF512',
    input: '#8B7CF51F',
    done: '#62DDA8',
    error: '#FF8FA3',
    backdrop: '#000000B3',
  },
};
