import type { Tool } from '@/domain/content';
import { buildQuietChecklist, filterByDecision } from '@/domain/inventory';
import { getRatingDay, getRatingsByValue } from '@/domain/ratings';
import { findReview, getWeekOfDay } from '@/domain/reviews';
import { useItems } from '@/stores/inventory';
import { useRecords } from '@/stores/records';

/** Whether the work of a tool is finished, for the tools whose work has an end. */
export function useFinishedTools(
  programId: string,
  dayNumber: number,
): Partial<Record<Tool, boolean>> {
  const items = useItems();
  const ratings = getRatingsByValue(useRecords('valueRatings'), programId, getRatingDay(dayNumber));
  const review = findReview(useRecords('reviews'), programId, getWeekOfDay(dayNumber));
  const checklist = buildQuietChecklist(items);
  return {
    rateValues: Object.keys(ratings).length > 0,
    listItems: items.length > 0,
    sortItems: items.length > 0 && filterByDecision(items, 'undecided').length === 0,
    checklist: checklist.length > 0 && checklist.every((entry) => entry.isDone),
    review: review !== undefined,
  };
}
