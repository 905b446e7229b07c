import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/theme';

import type { TextColor } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Hidden from assistive technology, or its glyph would become part of the accessible name. */
export function Icon({ name, size = 18, color = 'text' }: IconProps): ReactElement {
  const { palette } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={palette[color]} />;
}
