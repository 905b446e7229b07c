import type { ReactElement } from 'react';

import { ActionButton } from '@/app/forms/ActionButton';
import { ExportButton } from '@/app/settings/ExportButton';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';
import { COLLECTION_LABELS } from '@/content/labels';
import type { LoadProblem } from '@/storage/load';
import { canQuarantine } from '@/storage/quarantine';
import { openDatabase } from '@/stores/database';
import { quarantineCorruptData } from '@/stores/userData';

const PROBLEM_DESCRIPTIONS: Record<LoadProblem['kind'], string> = {
  read_failed: 'could not be read. This often passes: retry, or restart your phone.',
  corrupt: 'is damaged.',
  newer_version: 'was saved by a newer version of Fallow. Update the app to open it.',
};

function describeProblem({ kind, page }: LoadProblem): string {
  const subject = page ? COLLECTION_LABELS[page.collection] : 'data';
  return `Part of your ${subject} ${PROBLEM_DESCRIPTIONS[kind]}`;
}

export function LoadProblemScreen({ problems }: { problems: LoadProblem[] }): ReactElement {
  const descriptions = [...new Set(problems.map(describeProblem))];
  const retryButton = <Button variant="filled" label="Retry" onPress={openDatabase} />;
  return (
    <Page footer={<BottomBar mainAction={retryButton} />}>
      <Heading metadata="Nothing has been changed" title="Some of your data did not open" />
      {descriptions.map((description) => (
        <Text key={description}>{description}</Text>
      ))}
      <Spacer />
      {canQuarantine({ problems }) && (
        <Card>
          <Text>
            You can go on without the damaged part. Fallow keeps an exact copy of it, and includes
            that copy in every export.
          </Text>
          <ActionButton label="Set aside and go on" action={quarantineCorruptData} />
        </Card>
      )}
      <ExportButton label="Export what can be read" />
    </Page>
  );
}
