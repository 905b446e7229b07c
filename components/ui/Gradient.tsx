import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/components/theme';

const START = { x: 0, y: 0 };
const END = { x: 0.7, y: 0.85 };

export function Gradient(props: ViewProps): ReactElement {
  const { palette } = useTheme();
  return (
    <LinearGradient
      colors={[palette.gradientStart, palette.gradientEnd]}
      start={START}
      end={END}
      {...props}
    />
  );
}
