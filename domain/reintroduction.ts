import { findById } from './arrays';
import { createCompositeId, type Dataset } from './dataset';
import { type DateRange, filterByRange } from './dates';
import { filterByDecision } from './inventory';
import { excludeArchived } from './names';
import { pickPolicy } from './policies';
import type { ItemDecision, Slip, TechItem } from './records/inventory';
import { type ActivityTotal, listActivityTotals } from './totals';

type DecisionRecords = Pick<Dataset, 'items' | 'itemDecisions'>;

/** The stored decisions on `item`, or a new record whose `first` is the item's current policy. */
export function getItemDecision(
  itemDecisions: readonly ItemDecision[],
  programId: string,
  item: TechItem,
): ItemDecision {
  const id = createCompositeId(programId, item.id);
  return (
    findById(itemDecisions, id) ?? {
      id,
      programId,
      itemId: item.id,
      first: pickPolicy(item),
      missed: null,
      second: null,
    }
  );
}

/** Removed items that the participant has not yet confirmed as staying removed. */
export function listPendingItems(
  { items, itemDecisions }: DecisionRecords,
  programId: string,
): TechItem[] {
  return filterByDecision(items, 'remove').filter(
    (item) => getItemDecision(itemDecisions, programId, item).second?.decision !== 'remove',
  );
}

export function listDecidedItems(records: DecisionRecords, programId: string): TechItem[] {
  const pendingItems = listPendingItems(records, programId);
  return excludeArchived(records.items).filter(
    (item) =>
      !pendingItems.includes(item) &&
      getItemDecision(records.itemDecisions, programId, item).second !== null,
  );
}

export interface ItemHistory {
  replacement: ActivityTotal | undefined;
  slips: Slip[];
}

export function getItemHistory(
  records: Pick<Dataset, 'activities' | 'activityLogs' | 'slips'>,
  item: TechItem,
  range: DateRange,
): ItemHistory {
  const activity = findById(records.activities, item.replacement?.activityId);
  const total = listActivityTotals(records, range).find((each) => each.activity === activity);
  return {
    replacement: activity && { activity, minutes: total?.minutes ?? 0 },
    slips: filterByRange(records.slips, range).filter((slip) => slip.itemId === item.id),
  };
}
