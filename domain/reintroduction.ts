import { findById } from './arrays';
import { createCompositeId, type Dataset } from './dataset';
import { type DateRange, filterByRange, type Timestamp } from './dates';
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

/**
 * The records to write when the latest program starts. The program before it keeps its decisions,
 * and each item is unsorted again, with its rule, purpose and replacement as the defaults.
 */
export function resetInventory(
  { programs, items, itemDecisions }: Pick<Dataset, 'programs' | 'items' | 'itemDecisions'>,
  updatedAt: Timestamp,
): Pick<Dataset, 'items' | 'itemDecisions'> {
  const previousId = programs.at(-2)?.id;
  if (!previousId) return { items: [], itemDecisions: [] };
  const sortedItems = items.filter((item) => item.decision !== 'undecided');
  return {
    itemDecisions: sortedItems.map((item) => getItemDecision(itemDecisions, previousId, item)),
    items: sortedItems.map((item) => ({
      ...item,
      decision: 'undecided',
      doneSteps: [],
      updatedAt,
    })),
  };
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

interface ItemHistory {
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
