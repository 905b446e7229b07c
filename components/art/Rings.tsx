import type { ReactElement } from 'react';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/components/theme';

const SIZE = 34;

interface RingsProps {
  ringCount: number;
  /** How many rings, counted from the center, are drawn at full opacity. */
  activeCount: number;
}

export function Rings({ ringCount, activeCount }: RingsProps): ReactElement {
  const { palette } = useTheme();
  const spacing = (SIZE / 2 - 1) / ringCount;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} fill="none" stroke={palette.text}>
      {Array.from({ length: ringCount }, (_, index) => (
        <Circle
          key={index}
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={spacing * (index + 1)}
          strokeOpacity={index < activeCount ? 1 : 0.15}
        />
      ))}
    </Svg>
  );
}
