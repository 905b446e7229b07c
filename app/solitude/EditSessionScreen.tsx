import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { TimeLogFields } from '@/app/forms/TimeLogFields';
import { useForm } from '@/app/forms/useForm';
import { useInitialRecord } from '@/app/forms/useInitialRecord';
import type { ScreenProps } from '@/app/navigation/routes';
import { Spacer } from '@/components/common/layout';
import { Card } from '@/components/ui/Card';
import { requireDefined } from '@/domain/assertions';
import { createTimeLogInput } from '@/domain/logs';
import { deleteSolitudeSession, saveSolitudeSession } from '@/stores/solitude';

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>): ReactElement {
  const { sessionId } = route.params;
  const session = requireDefined(useInitialRecord('solitude', sessionId), `session ${sessionId}`);
  const form = useForm(() => ({ ...createTimeLogInput(session), source: session.source }));
  const deletion = {
    label: 'Delete session',
    question: 'Delete this session?',
    consequence: 'Its minutes will no longer count in your totals.',
    action: () => deleteSolitudeSession(sessionId),
  };

  return (
    <FormPage
      metadata="Solitude"
      title="Edit session"
      form={form}
      deletion={deletion}
      onSave={saveSolitudeSession}
    >
      <Spacer />
      <Card>
        <TimeLogFields form={form} />
      </Card>
    </FormPage>
  );
}
