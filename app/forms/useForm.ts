import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { ControlProps } from '@/components/common/Field';

import { type Action, useAction } from './useAction';

export type FieldProps<Value> = Omit<ControlProps<Value>, 'label' | 'onChange'> & {
  onChange(value: Value): void;
};

export interface Form<Values> extends Action {
  values: Values;
  isDirty: boolean;
  /** Starts again from a new call of `getInitialValues`. */
  resetValues(): void;
  setField<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  getFieldProps<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]>;
}

/** Holds a form's values. The rules live in the store action that `runTask` is given. */
export function useForm<Values extends object>(
  getInitialValues: () => Values,
  onFieldChange?: (name: string, value: unknown) => void,
): Form<Values> {
  const [initialValues, setInitialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const action = useAction();

  function setField(name: string, value: unknown): void {
    setValues((current) => ({ ...current, [name]: value }));
    action.clearFieldError(name);
    onFieldChange?.(name, value);
  }

  function resetValues(): void {
    const nextValues = getInitialValues();
    setInitialValues(nextValues);
    setValues(nextValues);
  }

  return {
    ...action,
    values,
    isDirty: !shallow(values, initialValues),
    resetValues,
    setField,
    getFieldProps: (name) => ({
      value: values[name],
      error: action.fieldErrors[name],
      onChange: (value) => setField(name, value),
    }),
  };
}
