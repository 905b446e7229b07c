import { findById } from './arrays';
import { createCompositeId, type Dataset } from './dataset';
import { type DateRange, filterByRange } from './dates';
import { excludeArchived } from './names';
import { pickPolicy } from './policies';
import type { ItemDecision, Slip, TechItem, UsagePolicy } from './records/inventory';
import { type ActivityTotal, listActivityTotals } from './totals';

type Outcome = 'pending' | 'returned' | 'staysRemoved';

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

/** The last decision on an item that any program has recorded. */
export function findLatestPolicy(
  itemDecisions: readonly ItemDecision[],
  itemId: string,
): UsagePolicy | undefined {
  const decision = itemDecisions.findLast((candidate) => candidate.itemId === itemId);
  return decision?.second ?? decision?.first;
}

/** Groups the items that one program removed by how far Reintroduce has got with them. */
export function groupByOutcome(
  { items, itemDecisions }: Pick<Dataset, 'items' | 'itemDecisions'>,
  programId: string,
): Record<Outcome, TechItem[]> {
  const groups: Record<Outcome, TechItem[]> = { pending: [], returned: [], staysRemoved: [] };
  for (const item of excludeArchived(items)) {
    const { second } = getItemDecision(itemDecisions, programId, item);
    if (item.decision === 'remove') {
      groups[second?.decision === 'remove' ? 'staysRemoved' : 'pending'].push(item);
    } else if (second && item.decision !== 'undecided') {
      groups.returned.push(item);
    }
  }
  return groups;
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
