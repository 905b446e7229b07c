import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '@/domain/dates';

export interface DatePickerProps {
  /** The accessible name. The caller renders the visible label. */
  label: string;
  value: LocalDate;
  minimum?: LocalDate;
  maximum?: LocalDate;
  onChange(date: LocalDate): void;
}

export interface TimePickerProps {
  /** The accessible name. The caller renders the visible label. */
  label: string;
  value: LocalTime;
  onChange(time: LocalTime): void;
}

/** Each picker is a compact control that shows `value` and opens the system picker on a tap. */
export interface Pickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
