import { listIntegers } from './arrays';
import { type Quote, selectQuote } from './content';
import type { Dataset } from './dataset';
import { addDays, type LocalDate } from './dates';
import { getLatestProgram, getRunningDay } from './program';

/** How many days the widgets stay correct while the app stays closed. */
const SNAPSHOT_COUNT = 90;

export interface WidgetSnapshot {
  quoteText: string;
  attribution: string;
  dayNumber: number | null;
  dateKey: LocalDate;
}

/** Everything that a widget may show. `empty` applies while there is no profile. */
export type WidgetContent =
  { status: 'empty' } | { status: 'locked' } | { status: 'unlocked'; snapshots: WidgetSnapshot[] };

export function buildWidgetContent(
  { profile: [profile], programs }: Pick<Dataset, 'profile' | 'programs'>,
  quotes: readonly Quote[],
  today: LocalDate,
): WidgetContent {
  if (!profile) return { status: 'empty' };
  if (!profile.unlocked) return { status: 'locked' };

  const snapshots = listIntegers(0, SNAPSHOT_COUNT - 1).map((dayOffset) => {
    const dateKey = addDays(today, dayOffset);
    const { text, attribution } = selectQuote(quotes, dateKey);
    const dayNumber = getRunningDay(getLatestProgram(programs), dateKey);
    return { quoteText: text, attribution, dayNumber, dateKey };
  });
  return { status: 'unlocked', snapshots };
}
