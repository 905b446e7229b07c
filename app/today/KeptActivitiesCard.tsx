import type { ReactElement } from 'react';

import { BarList, createDurationBar } from '@/components/art/BarList';
import { Card } from '@/components/ui/Card';
import type { DateRange } from '@/domain/dates';
import { listActivityTotals } from '@/domain/totals';
import { useActivityRecords } from '@/stores/activities';

const MAX_ACTIVITY_COUNT = 5;

export function KeptActivitiesCard({ dates }: { dates: DateRange }): ReactElement | null {
  const totals = listActivityTotals(useActivityRecords(), dates).slice(0, MAX_ACTIVITY_COUNT);
  if (totals.length === 0) return null;
  return (
    <Card label="The activities that stuck">
      <BarList
        bars={totals.map(({ activity, minutes }) => createDurationBar(activity.name, minutes))}
      />
    </Card>
  );
}
