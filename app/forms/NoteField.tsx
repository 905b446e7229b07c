import type { ReactElement } from 'react';

import { TextField } from '@/components/common/TextField';
import { LENGTH_LIMITS } from '@/domain/fields';

import type { FieldProps } from './useForm';

export function NoteField(props: FieldProps<string>): ReactElement {
  return (
    <TextField
      label="Note (optional)"
      size="sentence"
      lengthLimit={LENGTH_LIMITS.note}
      {...props}
    />
  );
}
