import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { ControlProps } from '@/components/common/Field';

import { type Action, useAction } from './useAction';

export type FieldProps<Value> = Omit<ControlProps<Value>, 'label' | 'onChange'> & {
  onChange(value: Value): void;
};

export interface Form<Values> extends Action {
  values: Values;
  isDirty: boolean;
  setField<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  getFieldProps<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]>;
}

/** Holds a form's values. The rules live in the store action that `run` is given. */
export function useForm<Values extends object>(getInitialValues: () => Values): Form<Values> {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const action = useAction();
  const { clearFieldError, fieldErrors } = action;

  const setField = useCallback<Form<Values>['setField']>(
    (name, value) => {
      setValues((current) => ({ ...current, [name]: value }));
      clearFieldError(name);
    },
    [clearFieldError],
  );

  return {
    ...action,
    values,
    isDirty: !shallow(values, initialValues),
    setField,
    getFieldProps: (name) => ({
      value: values[name],
      error: fieldErrors[name],
      onChange: (value) => setField(name, value),
    }),
  };
}
