import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/dates';
import { buildSolitudeSeries } from '@/domain/insights';
import { formatDuration } from '@/domain/text';
import { useRecords } from '@/stores/records';

import { SeriesCard } from './SeriesCard';

/** Rounds up to one significant digit, and to at least 10, so that the middle tick is whole. */
function roundAxisMaximum(amount: number): number {
  const step = 10 ** Math.max(1, Math.floor(Math.log10(amount)));
  return Math.ceil(amount / step) * step;
}

export function SolitudeChart({ range }: { range: DateRange }): ReactElement {
  const series = buildSolitudeSeries(useRecords('solitude'), range);
  const largestAmount = Math.max(1, ...series.points.map(({ amount }) => amount ?? 0));
  return (
    <SeriesCard
      kind="bars"
      label={`Solitude | minutes per ${series.unit}`}
      series={series}
      range={range}
      minAmount={0}
      maxAmount={roundAxisMaximum(largestAmount)}
      emptyMessage="No solitude in this range. The timer is on Today."
      formatAmount={formatDuration}
    />
  );
}
