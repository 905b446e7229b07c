import type { ReactElement } from 'react';

import type { FieldProps } from '@/app/forms/useForm';
import { NO_PURPOSE } from '@/domain/policies';

import { ValueChoice } from './ValueChoice';

/** Edits the optional `valueLink` of an activity. */
export function ValueLinkField({ value, onChange }: FieldProps<string | null>): ReactElement {
  return (
    <ValueChoice
      label="Which value does it serve?"
      otherOptions={[{ value: NO_PURPOSE, label: 'None' }]}
      value={value ?? NO_PURPOSE}
      onChange={(choice) => onChange(choice === NO_PURPOSE ? null : choice)}
    />
  );
}
