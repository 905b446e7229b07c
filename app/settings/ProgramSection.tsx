import type { ReactElement } from 'react';

import { ConfirmButton } from '@/app/forms/ConfirmButton';
import { PauseButton } from '@/app/program/PauseButton';
import { Section } from '@/components/ui/Section';
import { isProgramOpen, isProgramRunning } from '@/domain/program';
import { resetProgram, useProgram } from '@/stores/program';

export function ProgramSection(): ReactElement {
  const program = useProgram();
  return (
    <Section title="Program">
      {isProgramRunning(program) && <PauseButton />}
      {isProgramOpen(program) && (
        <ConfirmButton
          label="Reset program"
          question="Reset the program?"
          consequence="This one ends here, and you can begin again from day 1. Your journal, logs and inventory stay."
          confirmLabel="Reset"
          action={resetProgram}
        />
      )}
    </Section>
  );
}
