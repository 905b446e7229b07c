import { deviceClock } from '@/device/clock';
import { getLocalDate, getLocalInstant } from '@/device/localTime';
import { addDays } from '@/domain/dates';

import { setDeviceTimeZone } from './fakes/timeZone';

const EPOCH_MS = Date.parse('2027-03-15T06:00:00Z');

afterEach(() => jest.restoreAllMocks());

test('the offset follows a zone change while the app runs', () => {
  setDeviceTimeZone('Pacific/Auckland');
  expect(deviceClock.getUtcOffsetMinutes(EPOCH_MS)).toBe(780);

  setDeviceTimeZone('Pacific/Honolulu');
  expect(deviceClock.getUtcOffsetMinutes(EPOCH_MS)).toBe(-600);
});

test('the offset comes from Date when the native module is missing', () => {
  jest.replaceProperty(globalThis.expo.modules, 'FallowTimeZone', undefined);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);

  jest.isolateModules(() => {
    const { deviceClock: clock } = jest.requireActual('@/device/clock');
    expect(clock.getUtcOffsetMinutes(EPOCH_MS)).toBe(-300);
  });
});

test.each([
  ['an ordinary midnight', 'Asia/Kathmandu', '2027-03-15', '2027-03-14T18:15:00Z'],
  ['the midnight after a transition', 'America/New_York', '2027-03-15', '2027-03-15T04:00:00Z'],
  ['a skipped midnight', 'America/Havana', '2027-03-14', '2027-03-14T05:00:00Z'],
  ['a repeated midnight', 'America/Havana', '2027-11-07', '2027-11-07T04:00:00Z'],
])('getLocalInstant resolves %s', (_name, zoneName, date, expected) => {
  setDeviceTimeZone(zoneName);
  expect(getLocalInstant(date, '00:00')).toEqual(new Date(expected));
});

test.each([
  'Africa/Cairo',
  'America/Santiago',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('midnight is the first instant of every date of a year in %s', (zoneName) => {
  setDeviceTimeZone(zoneName);
  for (let date = '2027-01-01'; date < '2028-01-01'; date = addDays(date, 1)) {
    const midnightMs = getLocalInstant(date, '00:00').getTime();
    expect(getLocalDate(midnightMs)).toBe(date);
    expect(getLocalDate(midnightMs - 1)).toBe(addDays(date, -1));
  }
});
