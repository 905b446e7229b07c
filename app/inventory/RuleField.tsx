import type { ReactElement } from 'react';

import { StarterTextField } from '@/app/forms/StarterTextField';
import type { FieldProps } from '@/app/forms/useForm';
import { LENGTH_LIMITS } from '@/domain/fields';

const RULE_STARTERS = ['Only at 18:00', 'Laptop only', 'No alerts', '20 minutes a day'];

export function RuleField(props: FieldProps<string>): ReactElement {
  return (
    <StarterTextField
      label="Your rule"
      size="sentence"
      lengthLimit={LENGTH_LIMITS.rule}
      starters={RULE_STARTERS}
      {...props}
    />
  );
}
