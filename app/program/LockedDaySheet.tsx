import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/ui/Sheet';
import { formatRecordDate, type LocalDate } from '@/domain/dates';
import { getFirstDateOfDay } from '@/domain/programDates';
import type { Program } from '@/domain/records/program';
import { useToday } from '@/stores/clock';
import { useProgram } from '@/stores/program';

function describeOpening(
  program: Program | undefined,
  dayNumber: number,
  today: LocalDate,
): string {
  if (!program || program.state === 'abandoned') {
    return 'Begin the reset from Today, and one day will open each morning.';
  }
  if (program.state === 'paused') return 'The days go on opening once you resume the program.';
  return `It opens on ${formatRecordDate(getFirstDateOfDay(program, dayNumber, today), today)}.`;
}

interface LockedDaySheetProps {
  dayNumber: number;
  onClose(): void;
}

export function LockedDaySheet({ dayNumber, onClose }: LockedDaySheetProps): ReactElement {
  const description = describeOpening(useProgram(), dayNumber, useToday());
  return (
    <Sheet title={`Day ${dayNumber} is not open yet`} closeLabel="Close" onClose={onClose}>
      <Text>{description}</Text>
    </Sheet>
  );
}
