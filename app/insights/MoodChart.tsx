import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/dates';
import { MAX_RATING } from '@/domain/fields';
import { buildMoodSeries } from '@/domain/insights';
import { useRecords } from '@/stores/records';

import { SeriesCard } from './SeriesCard';

export function MoodChart({ range }: { range: DateRange }): ReactElement {
  const series = buildMoodSeries(useRecords('journal'), range);
  return (
    <SeriesCard
      kind="line"
      label={`Mood by ${series.unit} | 1 low, 5 bright`}
      series={series}
      range={range}
      minAmount={1}
      maxAmount={MAX_RATING}
      emptyMessage="No entries in this range. Each journal entry records a mood."
      formatAmount={(mood) => `${Number(mood.toFixed(1))} of ${MAX_RATING}`}
    />
  );
}
