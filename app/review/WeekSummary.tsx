import type { ReactElement } from 'react';

import { describeSlips } from '@/app/rules/describeSlips';
import { ValueTimeCard } from '@/app/values/ValueTimeCard';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { groupBy } from '@/domain/arrays';
import { filterByRange } from '@/domain/dates';
import { getNameById } from '@/domain/names';
import { findPromisedChange, getWeekDays } from '@/domain/reviews';
import { formatDuration } from '@/domain/text';
import { useProgramDates } from '@/stores/program';
import { useRecords } from '@/stores/records';
import { usePeriodTotals } from '@/stores/totals';

interface WeekSummaryProps {
  programId: string;
  week: number;
}

export function WeekSummary({ programId, week }: WeekSummaryProps): ReactElement {
  const dates = useProgramDates(programId, getWeekDays(week));
  const { entryCount, solitudeMinutes, activityMinutes, valueTotals } = usePeriodTotals(dates);
  const items = useRecords('items');
  const slips = filterByRange(useRecords('slips'), dates);
  const promisedChange = findPromisedChange(useRecords('reviews'), programId, week);
  return (
    <>
      <StatGrid
        stats={[
          { label: entryCount === 1 ? 'entry' : 'entries', figure: String(entryCount) },
          { label: 'solitude', figure: formatDuration(solitudeMinutes) },
          { label: 'offline', figure: formatDuration(activityMinutes) },
        ]}
      />
      <ValueTimeCard label="Where your time went" totals={valueTotals} />
      <Card label="Slips">
        {slips.length === 0 && <Text>None noted this week.</Text>}
        {[...groupBy(slips, (slip) => slip.itemId)].map(([itemId, itemSlips]) => (
          <Text key={itemId}>{`${getNameById(items, itemId)}: ${describeSlips(itemSlips)}`}</Text>
        ))}
      </Card>
      {promisedChange !== undefined && (
        <Card label="Last week you meant to change">
          <Text>{promisedChange}</Text>
        </Card>
      )}
    </>
  );
}
