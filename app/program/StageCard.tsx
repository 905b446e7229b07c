import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/app/navigation/routes';
import { DayHexagon } from '@/components/art/DayHexagon';
import { Touchable } from '@/components/common/Touchable';
import { Card } from '@/components/ui/Card';
import { GAP } from '@/constants/layout';
import { STAGE_LABELS } from '@/content/labels';
import { type Stage, STAGE_DAYS } from '@/domain/program';
import type { ProgramDay } from '@/domain/progress';
import { useProgram } from '@/stores/program';

import { LockedDaySheet } from './LockedDaySheet';

interface StageCardProps {
  stage: Stage;
  /** All days of the program. */
  days: readonly ProgramDay[];
  /** Rendered after the stage's days. */
  children?: ReactNode;
}

export function StageCard({ stage, days, children }: StageCardProps): ReactElement {
  const { navigate } = useStackNavigation();
  const program = useProgram();
  const [lockedDayNumber, setLockedDayNumber] = useState<number>();
  const { firstDay, lastDay } = STAGE_DAYS[stage];

  function openDay({ dayNumber, state, requiresUnlock }: ProgramDay): void {
    if (requiresUnlock) navigate('Paywall');
    else if (!program || state === 'locked') setLockedDayNumber(dayNumber);
    else navigate('DayDetail', { programId: program.id, dayNumber });
  }

  return (
    <Card label={`${STAGE_LABELS[stage]} | days ${firstDay}–${lastDay}`}>
      <View style={styles.grid}>
        {days.slice(firstDay - 1, lastDay).map((day) => (
          <Touchable
            key={day.dayNumber}
            aria-label={`Day ${day.dayNumber}, ${day.state}`}
            hasOutline={false}
            style={styles.day}
            onPress={() => openDay(day)}
          >
            <DayHexagon dayNumber={day.dayNumber} state={day.state} />
          </Touchable>
        ))}
        {!!children && <View style={styles.action}>{children}</View>}
      </View>
      {lockedDayNumber !== undefined && (
        <LockedDaySheet dayNumber={lockedDayNumber} onClose={() => setLockedDayNumber(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: GAP },
  day: { width: '16.66%', paddingHorizontal: 3 },
  action: { marginStart: 'auto' },
});
