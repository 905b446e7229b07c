import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from './Choice';
import { type ControlProps, Field } from './Field';
import { Grid, WrapRow } from './layout';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function createRecordOptions(
  records: readonly { id: string; name: string }[],
): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

interface RadioGroupProps<Value> extends ControlProps<NoInfer<Value> | null> {
  options: readonly Option<Value>[];
  /** Without it, each option is as wide as its label. */
  columnCount?: number;
}

/** `label` is the accessible name only. `RadioField` also shows it. */
export function RadioGroup<Value extends string>({
  label,
  options,
  columnCount,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const choices = options.map((option) => (
    <Choice
      key={option.value}
      role="radio"
      label={option.label}
      isChecked={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={label}>
      {columnCount ? (
        <Grid columnCount={columnCount}>{choices}</Grid>
      ) : (
        <WrapRow>{choices}</WrapRow>
      )}
    </View>
  );
}

export function RadioField<Value extends string>({
  isProminent,
  ...props
}: RadioGroupProps<Value> & { isProminent?: boolean }): ReactElement {
  return (
    <Field label={props.label} error={props.error} isProminent={isProminent}>
      <RadioGroup {...props} />
    </Field>
  );
}
