import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { StarterTextField } from '@/app/forms/StarterTextField';
import { useForm } from '@/app/forms/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { ActivityField } from '@/app/offline/ActivityField';
import { ValueLinkField } from '@/app/values/ValueLinkField';
import { Spacer } from '@/components/common/layout';
import { Card } from '@/components/ui/Card';
import { getById } from '@/domain/arrays';
import { LENGTH_LIMITS } from '@/domain/fields';
import type { OfflineActivity } from '@/domain/records/activities';
import { clearReplacement, type ReplacementInput, saveReplacement } from '@/stores/inventory';
import { useRecords } from '@/stores/records';

import { useReplacement } from './useReplacement';

const MOMENT_STARTERS = ['On waking', 'In a queue', 'At meals', 'In the evening', 'In bed'];

export function EditReplacementScreen({ route }: ScreenProps<'EditReplacement'>): ReactElement {
  const item = getById(useRecords('items'), route.params.itemId);
  const activity = useReplacement(item)?.activity;
  const form = useForm<ReplacementInput>(() => ({
    moment: item.replacement?.moment ?? '',
    activityId: activity?.id ?? null,
    valueLink: activity?.valueLink ?? null,
  }));
  const deletion = activity && {
    label: 'Delete replacement',
    question: 'Delete this replacement?',
    consequence: `${activity.name} stays in your activities.`,
    action: () => clearReplacement(item.id),
  };

  function selectActivity({ id, valueLink }: OfflineActivity): void {
    form.setField('activityId', id);
    form.setField('valueLink', valueLink);
  }

  return (
    <FormPage
      metadata="Replacement"
      title={item.name}
      form={form}
      deletion={deletion}
      onSave={(input) => saveReplacement(item.id, input)}
    >
      <Spacer />
      <Card>
        <StarterTextField
          label="When do you reach for it?"
          lengthLimit={LENGTH_LIMITS.moment}
          starters={MOMENT_STARTERS}
          {...form.getFieldProps('moment')}
        />
      </Card>
      <Card>
        <ActivityField
          label="What will you do instead?"
          selectedId={form.values.activityId}
          error={form.fieldErrors.activityId}
          onSelect={selectActivity}
        />
      </Card>
      {form.values.activityId !== null && (
        <Card>
          <ValueLinkField {...form.getFieldProps('valueLink')} />
        </Card>
      )}
    </FormPage>
  );
}
