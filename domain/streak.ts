import type { Dataset } from './dataset';
import { type LocalDate, MS_PER_DAY } from './dates';

/** `Date.parse` reads a bare date as UTC. dayjs is too slow to run for ten years of records. */
function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** Consecutive dates, back from today or yesterday, with an entry, solitude or a done task. */
export function countStreakDays(
  { journal, solitude, dayProgress }: Pick<Dataset, 'journal' | 'solitude' | 'dayProgress'>,
  today: LocalDate,
): number {
  const activeDays = new Set<number>();
  for (const { date } of journal) activeDays.add(getEpochDay(date));
  for (const { date } of solitude) activeDays.add(getEpochDay(date));
  for (const { doneOn } of dayProgress) if (doneOn) activeDays.add(getEpochDay(doneOn));

  const currentDay = getEpochDay(today);
  const lastDay = activeDays.has(currentDay) ? currentDay : currentDay - 1;
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}
