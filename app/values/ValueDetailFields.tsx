import type { ReactElement } from 'react';

import type { FieldProps, Form } from '@/app/forms/useForm';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Card } from '@/components/ui/Card';
import { LENGTH_LIMITS } from '@/domain/fields';
import type { Value } from '@/domain/records/profile';
import type { ValuesInput } from '@/domain/values';

interface ValueDetailFieldsProps {
  form: Form<ValuesInput>;
  canRename: boolean;
}

export function ValueDetailFields({ form, canRename }: ValueDetailFieldsProps): ReactElement {
  const { values } = form.values;

  function getValueFieldProps(value: Value, field: 'name' | 'meaning'): FieldProps<string> {
    return {
      value: value[field],
      error: form.fieldErrors[`values.${values.indexOf(value)}.${field}`],
      onChange: (text) =>
        form.setField(
          'values',
          values.map((other) => (other === value ? { ...value, [field]: text } : other)),
        ),
    };
  }

  return (
    <>
      <Text>
        One plain line for each, if you like. Fallow shows you these words when you have something
        to decide.
      </Text>
      <Spacer />
      {values.map((value, index) => (
        <Card key={value.id}>
          {canRename && (
            <TextField
              label={`Value ${index + 1}`}
              lengthLimit={LENGTH_LIMITS.valueName}
              {...getValueFieldProps(value, 'name')}
            />
          )}
          <TextField
            label={`What ${value.name} means to you`}
            size="sentence"
            lengthLimit={LENGTH_LIMITS.meaning}
            {...getValueFieldProps(value, 'meaning')}
          />
        </Card>
      ))}
      <Card>
        <TextField
          label="Your intention"
          size="sentence"
          placeholder="In thirty days, I want…"
          lengthLimit={LENGTH_LIMITS.intention}
          {...form.getFieldProps('intention')}
        />
      </Card>
    </>
  );
}
