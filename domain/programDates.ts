import { listIntegers } from './arrays';
import { addDays, countDaysBetween, type DateRange, isInRange, type LocalDate } from './dates';
import { getRunningDay } from './program';
import { type Pause, type Program, PROGRAM_DAY_COUNT } from './records/program';

/** Program day numbers. Both ends are inclusive. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** An ongoing pause is included as if it ended on `today`. */
function listPauses({ pauses, pausedOn }: Program, today: LocalDate): Pause[] {
  return pausedOn && pausedOn < today ? [...pauses, { pausedOn, resumedOn: today }] : pauses;
}

/** The first date of `dayNumber`, which every earlier pause postpones. */
export function getFirstDateOfDay(
  program: Program,
  dayNumber: number,
  today: LocalDate,
): LocalDate {
  let date = addDays(program.startDate, dayNumber - 1);
  for (const { pausedOn, resumedOn } of listPauses(program, today)) {
    if (pausedOn < date) date = addDays(date, countDaysBetween(pausedOn, resumedOn));
  }
  return date;
}

/** The dates of `days`, paused dates included. `days` defaults to the whole program. */
export function getProgramDates(
  program: Program,
  today: LocalDate,
  days: DayRange = { firstDay: 1, lastDay: PROGRAM_DAY_COUNT },
): DateRange {
  return {
    start: getFirstDateOfDay(program, days.firstDay, today),
    end: addDays(getFirstDateOfDay(program, days.lastDay + 1, today), -1),
  };
}

/** The day that `program` was or is on at `date`, or null if it was not running then. */
export function getDayOnDate(
  program: Program | undefined,
  date: LocalDate,
  today: LocalDate,
): number | null {
  if (date >= today) return getRunningDay(program, date);
  if (!program || program.state === 'abandoned') return null;
  const dayNumber = listIntegers(1, PROGRAM_DAY_COUNT).find((day) =>
    isInRange(date, getProgramDates(program, today, { firstDay: day, lastDay: day })),
  );
  return dayNumber ?? null;
}
