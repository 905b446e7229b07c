import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

/** A calendar date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A wall-clock time with no time zone, as `HH:mm`. */
export type LocalTime = string;

/** An instant, as an ISO 8601 string in UTC. */
export type Timestamp = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** One reading of the clock: an instant, and the local date and time at that instant. */
export interface ClockReading {
  timestamp: Timestamp;
  date: LocalDate;
  time: LocalTime;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;
const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** `utcOffsetMinutes` is positive east of Greenwich. */
export function createClockReading(epochMs: number, utcOffsetMinutes: number): ClockReading {
  const wallClock = dayjs.utc(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
  return {
    timestamp: new Date(epochMs).toISOString(),
    date: wallClock.format(DATE_FORMAT),
    time: wallClock.format('HH:mm'),
  };
}

// Date arithmetic runs in UTC: a local `diff` is one day short in zones that skip midnight.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return dayjs.utc(end).diff(dayjs.utc(start), 'day');
}

/** 1 January is day 1. */
export function getDayOfYear(date: LocalDate): number {
  const day = dayjs.utc(date);
  return day.diff(day.startOf('year'), 'day') + 1;
}

/** The default `pattern` gives `Fri 12 Mar`. */
export function formatDate(date: LocalDate, pattern = 'ddd D MMM'): string {
  return dayjs.utc(date).format(pattern);
}

/** `Fri 12 Mar`, with the year appended when it differs from the year of `today`. */
export function formatRecordDate(date: LocalDate, today: LocalDate): string {
  return isSamePeriod(date, today, 'year') ? formatDate(date) : formatDate(date, 'ddd D MMM YYYY');
}

/** `8–14 Mar`, or `28 Feb – 6 Mar` across months. */
export function formatDateRange({ start, end }: DateRange): string {
  const startLabel = formatDate(start, isSamePeriod(start, end, 'month') ? 'D–' : 'D MMM – ');
  return startLabel + formatDate(end, 'D MMM');
}

/** `0:04:59`. `durationMs` must be under 24 hours. */
export function formatElapsedTime(durationMs: number): string {
  return dayjs.utc(durationMs).format('H:mm:ss');
}

function isSamePeriod(first: LocalDate, second: LocalDate, period: 'month' | 'year'): boolean {
  return dayjs.utc(first).isSame(dayjs.utc(second), period);
}

export function getLastDateOfMonth(date: LocalDate): LocalDate {
  return dayjs.utc(date).endOf('month').format(DATE_FORMAT);
}

export function isLocalDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  // Every month has 28 days. Skipping dayjs for them keeps the load of a long history fast.
  return Number(text.slice(8)) <= 28 || dayjs.utc(text).date() > 28;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}

export function filterByRange<Item extends { date: LocalDate }>(
  items: readonly Item[],
  range: DateRange,
): Item[] {
  return items.filter((item) => isInRange(item.date, range));
}

/** Within one date, the item that is later in `items` comes first. */
export function sortNewestFirst<Item extends { date: LocalDate }>(items: readonly Item[]): Item[] {
  return [...items].reverse().sort((first, second) => {
    if (first.date === second.date) return 0;
    return first.date < second.date ? 1 : -1;
  });
}
