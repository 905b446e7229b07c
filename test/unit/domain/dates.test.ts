import {
  formatDateRange,
  formatElapsedTime,
  formatRecordDate,
  isLocalDate,
  sortNewestFirst,
} from '@/domain/dates';
import { getBackdatingDate } from '@/domain/journal';

describe('isLocalDate', () => {
  test.each(['2027-02-28', '2028-02-29', '2027-12-31'])('accepts %s', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-9', '2027-03-09T12:00Z'])(
    'rejects %s',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );
});

describe('getBackdatingDate', () => {
  test.each([
    ['00:00', '2027-02-28'],
    ['03:59', '2027-02-28'],
    ['04:00', null],
  ])('at %s on 1 March is %p', (time, expectedDate) => {
    expect(getBackdatingDate({ date: '2027-03-01', time })).toBe(expectedDate);
  });
});

describe('sortNewestFirst', () => {
  test('orders by date, and within a date by insertion', () => {
    const records = [
      { id: 'morning', date: '2027-03-09' },
      { id: 'evening', date: '2027-03-09' },
      { id: 'backdated', date: '2027-03-08' },
    ];

    const ids = sortNewestFirst(records).map(({ id }) => id);

    expect(ids).toEqual(['evening', 'morning', 'backdated']);
  });
});

describe('formatRecordDate', () => {
  test.each([
    ['2027-03-12', 'Fri 12 Mar'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('in 2027 formats %s as %p', (date, expectedText) => {
    expect(formatRecordDate(date, '2027-03-15')).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  test.each([
    ['2027-03-08', '2027-03-14', '8–14 Mar'],
    ['2027-02-28', '2027-03-06', '28 Feb – 6 Mar'],
  ])('formats %s to %s as %p', (start, end, expectedText) => {
    expect(formatDateRange({ start, end })).toBe(expectedText);
  });
});

describe('formatElapsedTime', () => {
  test.each([
    [299_999, '0:04:59'],
    [43_200_000, '12:00:00'],
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatElapsedTime(durationMs)).toBe(expectedText);
  });
});
