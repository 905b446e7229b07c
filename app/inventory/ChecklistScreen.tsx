import type { ReactElement } from 'react';

import { useAction } from '@/app/forms/useAction';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { buildQuietChecklist } from '@/domain/inventory';
import type { QuietStep } from '@/domain/records/inventory';
import { setQuietStepDone, useItems } from '@/stores/inventory';

import { NoLimitedItemsPage } from './NoLimitedItemsPage';

const TITLE = 'Your checklist';
const STEP_LABELS: Record<QuietStep, string> = {
  uninstall: 'Uninstall',
  sign_out: 'Sign out of',
  silence: 'Silence',
  put_away: 'Put away',
};

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>): ReactElement {
  const entries = buildQuietChecklist(useItems());
  const { runTask, failure } = useAction();
  if (entries.length === 0) return <NoLimitedItemsPage title={TITLE} />;

  const doneCount = entries.filter((entry) => entry.isDone).length;
  return (
    <StackPage
      metadata={`Go quiet | ${doneCount} of ${entries.length} done`}
      title={TITLE}
      error={failure}
      mainAction={<Button variant="filled" label="Done" onPress={navigation.goBack} />}
    >
      <Card label="Before you start">
        <Text>
          Uninstalling an app can erase its chat history and sign-in codes, so back those up first.
          Never delete an account.
        </Text>
      </Card>
      <Spacer />
      {entries.map(({ step, item, isDone }) => {
        const label = `${STEP_LABELS[step]} ${item.name}`;
        return (
          <CheckRow
            key={label}
            label={label}
            value={isDone}
            onChange={(isChecked) =>
              runTask(() => setQuietStepDone(item.id, step, isChecked), label)
            }
          />
        );
      })}
    </StackPage>
  );
}
