import type { ReactElement } from 'react';

import { ConfirmButton } from '@/app/forms/ConfirmButton';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { deleteAllData } from '@/stores/userData';

import { ExportButton } from './ExportButton';

export function DataSection(): ReactElement {
  return (
    <Section title="Your data">
      <Card>
        <Text>
          Your data lives on this phone only, and is not in its backups. To move it, export it here
          and bring the file in on the new phone’s first screen.
        </Text>
      </Card>
      <ExportButton />
      <ConfirmButton
        label="Delete all data"
        question="Delete all data?"
        consequence="Your values, journal, logs and programs will be erased from this phone for good. If you bought the unlock, Restore brings it back."
        confirmLabel="Delete everything"
        action={deleteAllData}
      />
    </Section>
  );
}
