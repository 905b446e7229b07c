import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';

import type { PickerControlProps } from './types';

const ICONS = { date: 'calendar', time: 'clock' } as const;

/** Uses the imperative API, because the library's component reopens its dialog on a re-render. */
export function PickerControl({
  label,
  valueText,
  options,
  onChange,
}: PickerControlProps): ReactElement {
  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  }

  return (
    <Button
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      icon={ICONS[options.mode]}
      isCompact
      onPress={openDialog}
    />
  );
}
