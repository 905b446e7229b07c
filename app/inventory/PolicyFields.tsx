import type { ReactElement } from 'react';

import type { Form } from '@/app/forms/useForm';
import { ValueChoice } from '@/app/values/ValueChoice';
import { createOptions, RadioField } from '@/components/common/RadioGroup';
import { Caption } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { DECISION_LABELS } from '@/content/labels';
import { NO_PURPOSE, type PolicyInput, PRACTICAL_NEED } from '@/domain/policies';

import { RuleField } from './RuleField';

const OTHER_PURPOSES = createOptions({
  [PRACTICAL_NEED]: 'A practical need',
  [NO_PURPOSE]: 'None of them',
});
const DECISION_OPTIONS = createOptions(DECISION_LABELS).filter(
  ({ value }) => value !== 'undecided',
);
const DECISION_HINTS = {
  undecided: 'What would go wrong in a month without it?',
  keep: 'An essential. You use it as you do now.',
  remove: 'You go without it, until you choose to bring it back.',
};

export function PolicyFields({ form }: { form: Form<PolicyInput> }): ReactElement {
  const { decision } = form.values;
  return (
    <>
      <Card>
        <ValueChoice
          isProminent
          label="Which value does it serve?"
          otherOptions={OTHER_PURPOSES}
          {...form.getFieldProps('purpose')}
        />
      </Card>
      <Card>
        <RadioField
          isProminent
          label="What will you do with it?"
          options={DECISION_OPTIONS}
          columnCount={3}
          {...form.getFieldProps('decision')}
        />
        {decision === 'restrict' ? (
          <RuleField {...form.getFieldProps('rule')} />
        ) : (
          <Caption>{DECISION_HINTS[decision]}</Caption>
        )}
      </Card>
    </>
  );
}
