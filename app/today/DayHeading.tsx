import type { ReactElement } from 'react';

import { ProgressTicks } from '@/components/art/ProgressTicks';
import { Heading } from '@/components/ui/Heading';
import { STAGE_LABELS } from '@/content/labels';
import { formatDate } from '@/domain/dates';
import { getRunningDay, getStage } from '@/domain/program';
import { PROGRAM_DAY_COUNT } from '@/domain/records/program';
import { joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { useProgram } from '@/stores/program';

import { SettingsButton } from './SettingsButton';

export function DayHeading(): ReactElement {
  const today = useToday();
  const dayNumber = getRunningDay(useProgram(), today);
  const stageLabel = dayNumber !== null && STAGE_LABELS[getStage(dayNumber)];
  return (
    <>
      <Heading
        metadata={joinMetadata(stageLabel, formatDate(today))}
        title={dayNumber === null ? 'Today' : `Day ${dayNumber} of ${PROGRAM_DAY_COUNT}`}
        accessory={<SettingsButton />}
      />
      <ProgressTicks tickCount={PROGRAM_DAY_COUNT} activeCount={dayNumber ?? 0} />
    </>
  );
}
