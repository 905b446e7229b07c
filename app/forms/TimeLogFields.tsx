import type { ReactElement } from 'react';

import { TextField } from '@/components/common/TextField';
import type { TimeLogInput } from '@/domain/logs';

import { DateField } from './DateField';
import { NoteField } from './NoteField';
import type { Form } from './useForm';

export function TimeLogFields({ form }: { form: Form<TimeLogInput> }): ReactElement {
  return (
    <>
      <DateField {...form.getFieldProps('date')} />
      <TextField label="Minutes" inputMode="numeric" {...form.getFieldProps('minutes')} />
      <NoteField {...form.getFieldProps('note')} />
    </>
  );
}
