import type { ReactElement } from 'react';

import { UnlockButton } from '@/app/paywall/UnlockButton';
import { BeginButton } from '@/app/program/BeginButton';
import { PauseButton } from '@/app/program/PauseButton';
import { WrapRow } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { formatRecordDate } from '@/domain/dates';
import { getRunningDay } from '@/domain/program';
import { useToday } from '@/stores/clock';
import { useCurrentValues } from '@/stores/profile';
import { useProgram } from '@/stores/program';
import { useProgramDays } from '@/stores/progress';

import { TaskCard } from './TaskCard';

/** The main card of Today, in each state that comes before completion. */
export function ProgramCard(): ReactElement {
  const program = useProgram();
  const today = useToday();
  const values = useCurrentValues();
  const runningDay = getRunningDay(program, today);
  const day = useProgramDays().find(({ dayNumber }) => dayNumber === runningDay);

  if (program?.state === 'not_started') {
    return (
      <Card label="Your reset" title={`Starts on ${formatRecordDate(program.startDate, today)}`}>
        <Text>It begins by itself that day. Nothing needs to change until then.</Text>
        <BeginButton label="Change the date" />
      </Card>
    );
  }
  if (!program || !day) {
    return (
      <Card label="Your reset" title="Thirty days to make room for">
        <WrapRow>
          {values.map(({ id, name }) => (
            <Tag key={id} label={name} />
          ))}
        </WrapRow>
        <Text>
          The first three days are for taking stock. You give nothing up until day 4, so any day is
          a good one to start.
        </Text>
        <BeginButton variant="filled" label="Begin the reset" />
      </Card>
    );
  }
  if (program.state === 'paused') {
    return (
      <Card label="Your reset" title={`Paused on day ${day.dayNumber}`}>
        <Text>The days stand still until you resume. Your rules and journal stay open.</Text>
        <PauseButton variant="filled" />
        {day.requiresUnlock && <UnlockButton />}
      </Card>
    );
  }
  if (day.requiresUnlock) {
    return (
      <Card label="Your reset" title="The free week is over">
        <Text>
          One purchase opens the rest of the month. If you want time to decide, pause, and the days
          will wait. Your rules and journal stay free.
        </Text>
        <UnlockButton variant="filled" />
        <PauseButton />
      </Card>
    );
  }
  return <TaskCard program={program} day={day} />;
}
