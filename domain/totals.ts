import { groupBy, sumBy } from './arrays';
import type { Dataset } from './dataset';
import { type DateRange, filterByRange } from './dates';
import { CATEGORIES, type Category, type OfflineActivity } from './records/activities';
import type { Value } from './records/profile';
import { listCurrentValues, listPastValues } from './values';

interface Timed {
  minutes: number;
}

export interface ActivityTotal extends Timed {
  activity: OfflineActivity;
}

interface CategoryTotal extends Timed {
  category: Category;
}

export interface ValueTotal extends Timed {
  /** Undefined for the activities that link no value. */
  value: Value | undefined;
}

export function sumMinutes(records: readonly Timed[]): number {
  return sumBy(records, (record) => record.minutes);
}

/** Drops the totals of zero, and sorts the others in descending order. */
function rankByMinutes<Total extends Timed>(totals: Total[]): Total[] {
  return totals
    .filter((total) => total.minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
}

/** Archived activities count. */
export function listActivityTotals(
  { activities, activityLogs }: Pick<Dataset, 'activities' | 'activityLogs'>,
  range: DateRange,
): ActivityTotal[] {
  const logsByActivity = groupBy(filterByRange(activityLogs, range), (log) => log.activityId);
  return rankByMinutes(
    activities.map((activity) => ({
      activity,
      minutes: sumMinutes(logsByActivity.get(activity.id) ?? []),
    })),
  );
}

export function listCategoryTotals(activityTotals: readonly ActivityTotal[]): CategoryTotal[] {
  return rankByMinutes(
    CATEGORIES.map((category) => ({
      category,
      minutes: sumMinutes(activityTotals.filter(({ activity }) => activity.category === category)),
    })),
  );
}

/** Every current value, then the past values and the unlinked time that have any minutes. */
export function listValueTotals(
  records: Pick<Dataset, 'profile' | 'values'>,
  activityTotals: readonly ActivityTotal[],
): ValueTotal[] {
  const totalsByLink = groupBy(activityTotals, ({ activity }) => activity.valueLink);
  const getTotal = (value: Value | undefined): ValueTotal => ({
    value,
    minutes: sumMinutes(totalsByLink.get(value?.id ?? null) ?? []),
  });
  return [
    ...listCurrentValues(records).map(getTotal),
    ...[...listPastValues(records), undefined].map(getTotal).filter((total) => total.minutes > 0),
  ];
}

export interface PeriodTotals {
  entryCount: number;
  solitudeMinutes: number;
  activityMinutes: number;
  activityTotals: ActivityTotal[];
  valueTotals: ValueTotal[];
}

export function getPeriodTotals(
  records: Pick<
    Dataset,
    'profile' | 'values' | 'journal' | 'solitude' | 'activities' | 'activityLogs'
  >,
  range: DateRange,
): PeriodTotals {
  const activityTotals = listActivityTotals(records, range);
  return {
    entryCount: filterByRange(records.journal, range).length,
    solitudeMinutes: sumMinutes(filterByRange(records.solitude, range)),
    activityMinutes: sumMinutes(activityTotals),
    activityTotals,
    valueTotals: listValueTotals(records, activityTotals),
  };
}
