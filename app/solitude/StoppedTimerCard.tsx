import type { ReactElement } from 'react';

import { ConfirmButton } from '@/app/forms/ConfirmButton';
import { useForm } from '@/app/forms/useForm';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { ErrorNotice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Card } from '@/components/ui/Card';
import { formatDate } from '@/domain/dates';
import { createTimeLogInput } from '@/domain/logs';
import type { SolitudeSession } from '@/domain/records/solitude';
import { findDailyLimitViolation } from '@/domain/solitude';
import { formatCount } from '@/domain/text';
import { useRecords } from '@/stores/records';
import { deleteSolitudeSession, saveSolitudeSession } from '@/stores/solitude';

/** Offers the `session` of a timer for correction, when it reached a limit and is not yet saved. */
export function StoppedTimerCard({ session }: { session: SolitudeSession }): ReactElement {
  const violation = findDailyLimitViolation(useRecords('solitude'), session);
  const form = useForm(() =>
    createTimeLogInput({ ...session, minutes: violation?.remainingMinutes ?? session.minutes }),
  );
  return (
    <>
      <Card
        label={`Started ${formatDate(session.date)}`}
        title={`The timer stopped at ${formatCount(session.minutes, 'minute')}`}
      >
        <Text>{violation?.message ?? 'If it ran on without you, correct the minutes first.'}</Text>
        <TextField label="Timer minutes" inputMode="numeric" {...form.getFieldProps('minutes')} />
        <ErrorNotice message={form.failure} />
        <Button
          variant="filled"
          label="Save timer session"
          onPress={() =>
            form.runTask(() => saveSolitudeSession({ ...form.values, source: 'timer' }))
          }
        />
        <ConfirmButton
          label="Discard timer"
          question="Discard this timer?"
          consequence="None of its minutes will be saved."
          confirmLabel="Discard"
          action={() => deleteSolitudeSession(session.id)}
        />
      </Card>
      <Spacer />
    </>
  );
}
