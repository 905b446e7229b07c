import type { DateRange } from '@/domain/dates';
import { getPeriodTotals, type PeriodTotals } from '@/domain/totals';

import { useActivityRecords } from './activities';
import { useValueRecords } from './profile';
import { useRecords } from './records';

export function usePeriodTotals(range: DateRange): PeriodTotals {
  const records = {
    ...useValueRecords(),
    ...useActivityRecords(),
    journal: useRecords('journal'),
    solitude: useRecords('solitude'),
  };
  return getPeriodTotals(records, range);
}
