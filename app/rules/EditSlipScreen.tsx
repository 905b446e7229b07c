import { type ReactElement, useState } from 'react';

import { DateField } from '@/app/forms/DateField';
import { FormPage } from '@/app/forms/FormPage';
import { NoteField } from '@/app/forms/NoteField';
import { useForm } from '@/app/forms/useForm';
import { useInitialRecord } from '@/app/forms/useInitialRecord';
import { NoLimitedItemsPage } from '@/app/inventory/NoLimitedItemsPage';
import type { ScreenProps } from '@/app/navigation/routes';
import { Spacer } from '@/components/common/layout';
import { createOptions, createRecordOptions, RadioField } from '@/components/common/RadioGroup';
import { Card } from '@/components/ui/Card';
import { TRIGGER_LABELS } from '@/content/labels';
import { findById } from '@/domain/arrays';
import { LIMITING_DECISIONS } from '@/domain/inventory';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import { createId } from '@/stores/services';
import { deleteSlip, saveSlip, type SlipInput } from '@/stores/slips';

import { SlipReply } from './SlipReply';

const TRIGGER_OPTIONS = createOptions(TRIGGER_LABELS);

export function EditSlipScreen({ route }: ScreenProps<'EditSlip'>): ReactElement {
  const slip = useInitialRecord('slips', route.params.slipId);
  const today = useToday();
  const items = useRecords('items').filter(
    (item) => LIMITING_DECISIONS.includes(item.decision) || item.id === slip?.itemId,
  );
  const form = useForm<SlipInput>(
    () => slip ?? { id: createId(), itemId: null, date: today, trigger: null, note: '' },
  );
  const [isNoted, setIsNoted] = useState(false);
  const selectedItem = findById(items, form.values.itemId);
  const title = slip ? 'Edit slip' : 'Note a slip';

  if (items.length === 0 && !slip) return <NoLimitedItemsPage title={title} />;
  if (isNoted && selectedItem) return <SlipReply item={selectedItem} />;

  const deletion = slip && {
    label: 'Delete slip',
    question: 'Delete this slip?',
    consequence: 'It will no longer appear in your reviews or in Reintroduce.',
    action: () => deleteSlip(slip.id),
  };
  return (
    <FormPage
      metadata="Nothing resets | nothing is scored"
      title={title}
      form={form}
      deletion={deletion}
      onSave={saveSlip}
      onSaved={slip ? undefined : () => setIsNoted(true)}
    >
      <Spacer />
      <Card>
        <RadioField
          label="Which one was it?"
          options={createRecordOptions(items)}
          {...form.getFieldProps('itemId')}
        />
      </Card>
      <Card>
        <RadioField
          label="What set it off?"
          options={TRIGGER_OPTIONS}
          {...form.getFieldProps('trigger')}
        />
        <NoteField {...form.getFieldProps('note')} />
      </Card>
      <DateField {...form.getFieldProps('date')} />
    </FormPage>
  );
}
