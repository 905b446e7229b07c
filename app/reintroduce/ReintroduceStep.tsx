import type { ReactElement } from 'react';

import { useForm } from '@/app/forms/useForm';
import { ItemStepPage } from '@/app/inventory/ItemStepPage';
import { RuleField } from '@/app/inventory/RuleField';
import type { ItemStepProps } from '@/app/inventory/useItemQueue';
import { ValueChoice } from '@/app/values/ValueChoice';
import { Spacer } from '@/components/common/layout';
import { createOptions, type Option, RadioField } from '@/components/common/RadioGroup';
import { Card } from '@/components/ui/Card';
import { createPolicyInput, NO_PURPOSE, PRACTICAL_NEED, UNDECIDED_POLICY } from '@/domain/policies';
import type { Decision, MissedAnswer } from '@/domain/records/inventory';
import { getItemDecision } from '@/domain/reintroduction';
import { joinMetadata } from '@/domain/text';
import { useRecords } from '@/stores/records';
import {
  type ReintroductionInput,
  saveMissedAnswer,
  saveReintroduction,
} from '@/stores/reintroduction';

import { ItemHistoryCard } from './ItemHistoryCard';

const MISSED_OPTIONS = createOptions<MissedAnswer>({ no: 'No', a_little: 'A little', yes: 'Yes' });
const OTHER_PURPOSES = createOptions({ [PRACTICAL_NEED]: 'A practical need', [NO_PURPOSE]: 'No' });
const OUTCOME_OPTIONS: Option<Decision>[] = createOptions({
  remove: 'Stays removed',
  restrict: 'Bring back',
});

interface ReintroduceStepProps extends ItemStepProps {
  programId: string;
}

export function ReintroduceStep({
  programId,
  item,
  position,
  onNext,
}: ReintroduceStepProps): ReactElement {
  const decision = getItemDecision(useRecords('itemDecisions'), programId, item);
  const form = useForm<ReintroductionInput>(() => ({
    programId,
    itemId: item.id,
    missed: decision.missed,
    ...createPolicyInput(decision.second ? item : UNDECIDED_POLICY),
  }));

  // Saved at once, because on day 28 this answer is the whole task.
  function selectMissedAnswer(missed: MissedAnswer): void {
    form.setField('missed', missed);
    form.runTask(() => saveMissedAnswer({ ...form.values, missed }), missed);
  }

  return (
    <ItemStepPage
      metadata={joinMetadata('Reintroduce', position)}
      item={item}
      form={form}
      skipLabel="Later"
      onSave={() => saveReintroduction(form.values)}
      onNext={onNext}
    >
      <ItemHistoryCard item={item} decision={decision} />
      <Card>
        <RadioField
          label="Did you miss it?"
          options={MISSED_OPTIONS}
          columnCount={3}
          value={form.values.missed}
          onChange={selectMissedAnswer}
        />
        <ValueChoice
          label="Is it the best way to serve a value?"
          otherOptions={OTHER_PURPOSES}
          {...form.getFieldProps('purpose')}
        />
      </Card>
      <Spacer />
      <Card>
        <RadioField
          label="From now on"
          options={OUTCOME_OPTIONS}
          columnCount={2}
          {...form.getFieldProps('decision')}
        />
        {form.values.decision === 'restrict' && <RuleField {...form.getFieldProps('rule')} />}
      </Card>
    </ItemStepPage>
  );
}
