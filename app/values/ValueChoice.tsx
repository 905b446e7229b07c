import { type ReactElement, useState } from 'react';

import type { ControlProps } from '@/components/common/Field';
import { createRecordOptions, type Option, RadioField } from '@/components/common/RadioGroup';
import { Caption } from '@/components/common/Text';
import { findById } from '@/domain/arrays';
import { describeValue, getValueLabel } from '@/domain/values';
import { useCurrentValues, useValueRecords } from '@/stores/profile';

interface ValueChoiceProps extends ControlProps<string | null> {
  /** Listed after the values. */
  otherOptions: readonly Option<string>[];
  isProminent?: boolean;
}

/** Offers the current values, and a past value only if the record being edited links it. */
export function ValueChoice({ otherOptions, ...controlProps }: ValueChoiceProps): ReactElement {
  const records = useValueRecords();
  const currentValues = useCurrentValues();
  const [initialId] = useState(controlProps.value);
  const pastOptions = [...new Set([initialId, controlProps.value])].flatMap((id) => {
    const label = getValueLabel(records, id);
    return id && label && !findById(currentValues, id) ? { value: id, label } : [];
  });
  const options = [...createRecordOptions(currentValues), ...pastOptions, ...otherOptions];
  const selectedValue = findById(records.values, controlProps.value);
  return (
    <>
      <RadioField options={options} {...controlProps} />
      {!!selectedValue?.meaning && <Caption>{describeValue(selectedValue)}</Caption>}
    </>
  );
}
