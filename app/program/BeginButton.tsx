import { type ReactElement, useState } from 'react';

import { DateField } from '@/app/forms/DateField';
import { useForm } from '@/app/forms/useForm';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { Caption, Text } from '@/components/common/Text';
import { Sheet } from '@/components/ui/Sheet';
import { FREE_TIER_NOTE } from '@/content/labels';
import { addDays, type LocalDate } from '@/domain/dates';
import { useToday } from '@/stores/clock';
import { beginProgram, useProgram } from '@/stores/program';
import { useIsUnlocked } from '@/stores/unlock';

function StartDateSheet({ onClose }: { onClose(): void }): ReactElement {
  const today = useToday();
  const program = useProgram();
  const isUnlocked = useIsUnlocked();
  const isScheduled = program?.state === 'not_started';
  const form = useForm(() => ({ startDate: isScheduled ? program.startDate : addDays(today, 1) }));

  function handleStart(startDate: LocalDate): void {
    form.runTask(() => beginProgram(startDate).then(onClose));
  }

  return (
    <Sheet title="When do you want to start?" onClose={onClose}>
      {program && !isScheduled && (
        <Text>Your journal and logs stay. Once it starts, you sort your inventory again.</Text>
      )}
      {!isUnlocked && <Text>{FREE_TIER_NOTE}</Text>}
      <Button variant="filled" label="Start today" onPress={() => handleStart(today)} />
      <Caption>Or choose a later day</Caption>
      <DateField label="Start date" direction="future" {...form.getFieldProps('startDate')} />
      <Button label="Start on that day" onPress={() => handleStart(form.values.startDate)} />
      <ErrorNotice message={form.failure} />
    </Sheet>
  );
}

interface BeginButtonProps {
  label: string;
  variant?: 'filled';
}

/** Asks for the start date of a new or scheduled program. */
export function BeginButton({ label, variant }: BeginButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <StartDateSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
