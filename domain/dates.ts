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
const DATE_FORMAT = 'YYYY-MM-DD';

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
