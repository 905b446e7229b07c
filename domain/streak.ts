import type { Dataset } from './dataset';
import { addDays, type LocalDate } from './dates';

/** Consecutive dates, back from today or yesterday, with an entry, solitude or a done task. */
export function countStreakDays(
  { journal, solitude, dayProgress }: Pick<Dataset, 'journal' | 'solitude' | 'dayProgress'>,
  today: LocalDate,
): number {
  const activeDates = new Set([
    ...journal.map((entry) => entry.date),
    ...solitude.map((session) => session.date),
    ...dayProgress.map((progress) => progress.doneOn),
  ]);
  let date = activeDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (activeDates.has(date)) {
    dayCount += 1;
    date = addDays(date, -1);
  }
  return dayCount;
}
