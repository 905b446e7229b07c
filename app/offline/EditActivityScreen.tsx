import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { useForm } from '@/app/forms/useForm';
import { useInitialRecord } from '@/app/forms/useInitialRecord';
import type { ScreenProps } from '@/app/navigation/routes';
import { ValueLinkField } from '@/app/values/ValueLinkField';
import { Spacer } from '@/components/common/layout';
import { createOptions, RadioField } from '@/components/common/RadioGroup';
import { TextField } from '@/components/common/TextField';
import { Card } from '@/components/ui/Card';
import { CATEGORY_LABELS } from '@/content/labels';
import { LENGTH_LIMITS } from '@/domain/fields';
import { hasLogs } from '@/domain/logs';
import { type ActivityInput, deleteActivity, saveActivity } from '@/stores/activities';
import { useRecords } from '@/stores/records';
import { createId } from '@/stores/services';

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);

export function EditActivityScreen({ route }: ScreenProps<'EditActivity'>): ReactElement {
  const activity = useInitialRecord('activities', route.params.activityId);
  const form = useForm<ActivityInput>(
    () =>
      activity ?? {
        id: createId(),
        name: '',
        category: null,
        valueLink: null,
        fromSuggestion: false,
      },
  );
  const isLogged = hasLogs(useRecords('activityLogs'), form.values.id);
  const verb = isLogged ? 'Archive' : 'Delete';
  const deletion = activity && {
    label: 'Delete activity',
    question: `${verb} ${activity.name}?`,
    consequence: isLogged
      ? 'It leaves your list and stops being a replacement. The time you logged stays, under its name.'
      : 'It leaves your list and stops being a replacement.',
    confirmLabel: verb,
    action: () => deleteActivity(activity.id),
  };

  return (
    <FormPage
      metadata="My activities"
      title={activity?.name ?? 'New activity'}
      form={form}
      deletion={deletion}
      onSave={saveActivity}
    >
      <Spacer />
      <Card>
        <TextField label="Name" lengthLimit={LENGTH_LIMITS.name} {...form.getFieldProps('name')} />
        <RadioField
          label="Category"
          options={CATEGORY_OPTIONS}
          {...form.getFieldProps('category')}
        />
      </Card>
      <Card>
        <ValueLinkField {...form.getFieldProps('valueLink')} />
      </Card>
    </FormPage>
  );
}
