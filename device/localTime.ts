import {
  createClockReading,
  type LocalDate,
  type LocalTime,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '@/domain/dates';

import { deviceClock } from './clock';

/** The date at `epochMs` in the device's current time zone. */
export function getLocalDate(epochMs: number): LocalDate {
  return createClockReading(epochMs, deviceClock.getUtcOffsetMinutes(epochMs)).date;
}

/**
 * The instant at which the device's clock shows `time` on `date`. At a daylight saving transition,
 * a repeated time gives its first occurrence and a skipped time moves forward by the gap.
 */
export function getLocalInstant(date: LocalDate, time: LocalTime): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const withPreviousOffset = wallClockMs - getUtcOffsetMs(wallClockMs - MS_PER_DAY);
  const withNextOffset = wallClockMs - getUtcOffsetMs(wallClockMs + MS_PER_DAY);
  const exactMatch = [withPreviousOffset, withNextOffset].find(
    (epochMs) => epochMs + getUtcOffsetMs(epochMs) === wallClockMs,
  );
  return new Date(exactMatch ?? withPreviousOffset);
}

function getUtcOffsetMs(epochMs: number): number {
  return deviceClock.getUtcOffsetMinutes(epochMs) * MS_PER_MINUTE;
}
