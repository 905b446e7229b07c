import type { Tool } from '@/domain/content';
import { isChecklistDone, isSortFinished } from '@/domain/inventory';
import { areAllRated, getRatingDay, getRatingsByValue } from '@/domain/ratings';
import { findReview, getWeekOfDay } from '@/domain/reviews';
import { useItems } from '@/stores/inventory';
import { useCurrentValues } from '@/stores/profile';
import { useRecords } from '@/stores/records';

/** Whether the work of a tool is finished, for the tools whose work has an end. */
export function useFinishedTools(
  programId: string,
  dayNumber: number,
): Partial<Record<Tool, boolean>> {
  const items = useItems();
  const ratings = getRatingsByValue(useRecords('valueRatings'), programId, getRatingDay(dayNumber));
  const review = findReview(useRecords('reviews'), programId, getWeekOfDay(dayNumber));
  const values = useCurrentValues();
  return {
    rateValues: areAllRated(values, ratings),
    listItems: items.length > 0,
    sortItems: isSortFinished(items),
    checklist: isChecklistDone(items),
    review: review !== undefined,
  };
}
