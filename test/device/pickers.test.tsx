import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { devicePickers } from '@/device/pickers';

import { setDeviceTimeZone } from './fakes/timeZone';

const { DatePicker, TimePicker } = devicePickers;
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
const onChange = jest.fn();

beforeEach(() => jest.clearAllMocks());

/** Returns the options that the system picker receives. */
function openPicker(element) {
  render(element);
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });
  return openDialog.mock.lastCall[0];
}

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['America/New_York', '-04:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('DatePicker in %s', (zoneName, offset) => {
  const getNoon = (date) => new Date(`${date}T12:00:00${offset}`);

  beforeEach(() => setDeviceTimeZone(zoneName));

  test('passes the value and the limits as local noon', () => {
    const picker = openPicker(
      <DatePicker label="Date" value="2027-06-10" minimum="2027-06-01" maximum="2027-06-30" />,
    );
    expect(picker).toMatchObject({
      mode: 'date',
      value: getNoon('2027-06-10'),
      minimumDate: getNoon('2027-06-01'),
      maximumDate: getNoon('2027-06-30'),
    });
  });

  test('reports the picked local date', () => {
    const picker = openPicker(<DatePicker label="Date" value="2027-06-10" onChange={onChange} />);
    picker.onValueChange({}, getNoon('2027-06-12'));
    expect(onChange).toHaveBeenCalledWith('2027-06-12');
  });
});

describe('TimePicker', () => {
  const element = <TimePicker label="Reminder time" value="21:00" onChange={onChange} />;

  beforeEach(() => setDeviceTimeZone('Asia/Tokyo'));

  test('shows the value in the zone that it gives the system picker', () => {
    const { value, timeZoneName } = openPicker(element);
    expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('21:00:00');
  });

  test("reports the picked time without applying the device's zone", () => {
    openPicker(element).onValueChange({}, new Date('2001-01-01T00:05:00Z'));
    expect(onChange).toHaveBeenCalledWith('00:05');
  });

  test('has an accessible name', () => {
    render(element);
    expect(screen.getByLabelText(/^Reminder time/)).toBeOnTheScreen();
  });

  test('opens no dialog until it is pressed', () => {
    render(element);
    expect(openDialog).not.toHaveBeenCalled();
  });
});
