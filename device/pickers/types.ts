export interface PickerControlProps {
  /** The accessible name. */
  label: string;
  /** The formatted value, for a control that the system does not render. */
  valueText: string;
  /** Passed to the system picker unchanged. */
  options: {
    mode: 'date' | 'time';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    timeZoneName?: string;
  };
  onChange(epochMs: number): void;
}
