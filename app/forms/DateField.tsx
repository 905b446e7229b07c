import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/common/Notice';
import { SettingRow } from '@/components/ui/SettingRow';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/stores/clock';
import { getServices } from '@/stores/services';

import type { FieldProps } from './useForm';

interface DateFieldProps extends FieldProps<LocalDate> {
  label?: string;
  /** Which side of today can be picked. Today itself always can. */
  direction?: 'past' | 'future';
}

export function DateField({
  label = 'Date',
  direction = 'past',
  value,
  error,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = getServices().pickers;
  const today = useToday();
  const limits = direction === 'past' ? { maximum: today } : { minimum: today };
  return (
    <>
      <SettingRow label={label}>
        <DatePicker label={label} value={value} onChange={onChange} {...limits} />
      </SettingRow>
      <ErrorNotice message={error} />
    </>
  );
}
