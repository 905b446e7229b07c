import type { ReactElement } from 'react';

import { createClockReading } from '@/domain/dates';
import type { TimePickerProps } from '@/services/pickers';

import { PickerControl } from './PickerControl';

/** The system picker needs a full instant, but shows only its time. */
const ARBITRARY_DATE = '2001-01-01';

/** Runs in UTC, where every time exists once, so the device's time zone cannot shift `value`. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <PickerControl
      label={label}
      valueText={value}
      options={{
        mode: 'time',
        value: new Date(`${ARBITRARY_DATE}T${value}:00Z`),
        timeZoneName: 'UTC',
      }}
      onChange={(epochMs) => onChange(createClockReading(epochMs, 0).time)}
    />
  );
}
