import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/theme';

import type { PickerControlProps } from './types';

/** The iOS control. The file has no `.ios` suffix, so that tsc and a web bundle resolve it. */
export function PickerControl({ label, options, onChange }: PickerControlProps): ReactElement {
  const { scheme, palette } = useTheme();
  return (
    <DateTimePicker
      {...options}
      accentColor={palette.text}
      accessibilityLabel={label}
      display="compact"
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
