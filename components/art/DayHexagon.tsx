import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, type PathProps, Svg } from 'react-native-svg';

import { Text, type TextColor } from '@/components/common/Text';
import { useTheme } from '@/components/theme';
import type { DayState } from '@/domain/progress';

import { buildHexagonPath } from './hexagon';

const OUTLINE_PATH = buildHexagonPath(25, 28, 26.5);
const STRIKE_PATH = 'M17 9l3.5 7M29.5 40l3.5 7';

const NUMBER_COLORS: Record<DayState, TextColor> = {
  done: 'inverseText',
  available: 'text',
  missed: 'text',
  locked: 'secondaryText',
};

interface DayHexagonProps {
  dayNumber: number;
  state: DayState;
}

/** Each state differs in shape as well as color: solid, thick outline, struck, or no outline. */
export function DayHexagon({ dayNumber, state }: DayHexagonProps): ReactElement {
  const { palette } = useTheme();
  const paths: Record<DayState, PathProps> = {
    done: { d: OUTLINE_PATH, fill: palette.done },
    available: { d: OUTLINE_PATH, fill: palette.input, stroke: palette.text, strokeWidth: 2.5 },
    missed: { d: OUTLINE_PATH + STRIKE_PATH, fill: 'none', stroke: palette.line },
    locked: { d: OUTLINE_PATH, fill: palette.card },
  };
  return (
    <View style={styles.hexagon}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 50 56">
        <Path {...paths[state]} />
      </Svg>
      <View style={styles.label}>
        <Text
          color={NUMBER_COLORS[state]}
          isStrong={state === 'available'}
          maxFontSizeMultiplier={1.5}
        >
          {dayNumber}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hexagon: { aspectRatio: 50 / 56 },
  label: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
