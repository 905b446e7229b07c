import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { TimeLogFields } from '@/app/forms/TimeLogFields';
import { useForm } from '@/app/forms/useForm';
import { useInitialRecord } from '@/app/forms/useInitialRecord';
import type { ScreenProps } from '@/app/navigation/routes';
import { ValueLinkField } from '@/app/values/ValueLinkField';
import { Spacer } from '@/components/common/layout';
import { Card } from '@/components/ui/Card';
import { findById } from '@/domain/arrays';
import { createTimeLogInput } from '@/domain/logs';
import type { OfflineActivity } from '@/domain/records/activities';
import {
  type ActivityLogInput,
  deleteActivityLog,
  saveActivityLog,
  useActivities,
} from '@/stores/activities';
import { useToday } from '@/stores/clock';
import { createId } from '@/stores/services';

import { ActivityField } from './ActivityField';

export function EditActivityLogScreen({ route }: ScreenProps<'EditActivityLog'>): ReactElement {
  const log = useInitialRecord('activityLogs', route.params.logId);
  const today = useToday();
  const form = useForm<Required<ActivityLogInput>>(() => ({
    ...createTimeLogInput(log ?? { id: createId(), date: today }),
    activityId: log?.activityId ?? route.params.activityId ?? null,
    valueLink: null,
  }));
  const activity = findById(useActivities(), form.values.activityId);
  const deletion = log && {
    label: 'Delete log',
    question: 'Delete this log?',
    consequence: 'Its minutes will no longer count in your totals.',
    action: () => deleteActivityLog(log.id),
  };

  function selectActivity({ id }: OfflineActivity): void {
    form.setField('activityId', id);
    form.setField('valueLink', null);
  }

  return (
    <FormPage
      metadata="Offline Life"
      title={log ? 'Edit log' : 'Log activity'}
      form={form}
      deletion={deletion}
      onSave={saveActivityLog}
    >
      <Spacer />
      <Card>
        <ActivityField
          label="What did you do?"
          selectedId={form.values.activityId}
          error={form.fieldErrors.activityId}
          onSelect={selectActivity}
        />
        {activity?.valueLink === null && <ValueLinkField {...form.getFieldProps('valueLink')} />}
      </Card>
      <Card>
        <TimeLogFields form={form} />
      </Card>
    </FormPage>
  );
}
