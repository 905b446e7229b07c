import { useTheme } from '@/components/theme';
import { INSET, LINE_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';
import type { DatePickerProps, Pickers } from '@/services/pickers';
import { type CSSProperties, type ReactElement, useState } from 'react';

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
  const [typedValue, setTypedValue] = useState<string>();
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
      value={typedValue ?? value}
      min={minimum}
      max={maximum}
      style={style}
      onChange={({ target }) => {
        setTypedValue(target.value);
        // The input is empty while a value is half typed, which a phone's picker never is.
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setTypedValue(undefined)}
    />
  );
}

export const browserPickers: Pickers = {
  DatePicker: (props) => <BrowserPicker type="date" {...props} />,
  TimePicker: (props) => <BrowserPicker type="time" {...props} />,
};
