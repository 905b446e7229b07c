import type { LocalDate } from './dates';

export interface WidgetSnapshot {
  quoteText: string;
  attribution: string;
  dayNumber: number | null;
  dateKey: LocalDate;
}

/** Everything that a widget may show. `empty` applies while there is no profile. */
export type WidgetContent =
  { status: 'empty' } | { status: 'locked' } | { status: 'unlocked'; snapshots: WidgetSnapshot[] };
