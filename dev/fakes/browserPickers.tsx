import { useTheme } from '@/components/theme';
import { INSET, LINE_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';
import type { DatePickerProps, Pickers } from '@/services/pickers';
import type { CSSProperties, ReactElement } from 'react';

interface BrowserPickerProps extends DatePickerProps {
  type: 'date' | 'time';
}

function BrowserPicker({
  type,
  label,
  value,
  minimum,
  maximum,
  onChange,
}: BrowserPickerProps): ReactElement {
  const { palette, scheme } = useTheme();
  const style: CSSProperties = {
    alignSelf: 'stretch',
    boxSizing: 'border-box',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: `0 ${INSET}px`,
    border: `${LINE_WIDTH}px solid ${palette.line}`,
    borderRadius: RADIUS,
    background: 'none',
    color: palette.text,
    colorScheme: scheme,
    font: `${TYPE_SCALE.body.fontSize}px ${FONT_FAMILIES.regular}`,
  };
  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={value}
      min={minimum}
      max={maximum}
      style={style}
      // The input is empty while a value is half typed, which a phone's picker never is.
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
    />
  );
}

export const browserPickers: Pickers = {
  DatePicker: (props) => <BrowserPicker type="date" {...props} />,
  TimePicker: (props) => <BrowserPicker type="time" {...props} />,
};
