import type { ReactElement } from 'react';

import { formatDate, type LocalDate } from '@/domain/dates';
import type { DatePickerProps } from '@/services/pickers';

import { getLocalDate, getLocalInstant } from '../localTime';
import { PickerControl } from './PickerControl';

export function DatePicker({
  label,
  value,
  minimum,
  maximum,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <PickerControl
      label={label}
      valueText={formatDate(value)}
      options={{
        mode: 'date',
        value: getLocalNoon(value),
        minimumDate: minimum ? getLocalNoon(minimum) : undefined,
        maximumDate: maximum ? getLocalNoon(maximum) : undefined,
      }}
      onChange={(epochMs) => onChange(getLocalDate(epochMs))}
    />
  );
}

/** The system picker keeps the time of day, and no daylight saving transition skips noon. */
function getLocalNoon(date: LocalDate): Date {
  return getLocalInstant(date, '12:00');
}
