import { type ReactElement, useState } from 'react';

import { Chart, type ChartProps } from '@/components/art/Chart';
import { IconButton } from '@/components/common/Button';
import { SplitRow } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { type DateRange, DAYS_PER_WEEK, formatDate, formatDateRange } from '@/domain/dates';
import type { BucketUnit, Series } from '@/domain/insights';

function formatBucket(range: DateRange, unit: BucketUnit): string {
  if (unit === 'week') return formatDateRange(range);
  return unit === 'day' ? formatDate(range.start) : formatDate(range.start, 'MMM YYYY');
}

interface SeriesCardProps extends Pick<ChartProps, 'kind' | 'minAmount' | 'maxAmount'> {
  label: string;
  series: Series;
  range: DateRange;
  emptyMessage: string;
  formatAmount(amount: number): string;
}

/** A chart, with the same figures as text in a sheet. */
export function SeriesCard({
  label,
  series: { unit, points },
  range,
  emptyMessage,
  formatAmount,
  ...chartProps
}: SeriesCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const knownAmounts = points.flatMap(({ amount }) => amount ?? []);

  if (knownAmounts.length === 0) {
    return (
      <Card label={label}>
        <Text>{emptyMessage}</Text>
      </Card>
    );
  }

  const isOneWeek = unit === 'day' && points.length === DAYS_PER_WEEK;
  const axisPattern = unit === 'month' ? 'MMM YYYY' : 'D MMM';
  const startLabel = formatDate(range.start, axisPattern);
  const endLabel = formatDate(range.end, axisPattern);
  const lowest = formatAmount(Math.min(...knownAmounts));
  const highest = formatAmount(Math.max(...knownAmounts));
  return (
    <Card
      label={label}
      accessory={
        <IconButton
          label={`Show as a list: ${label}`}
          icon="list"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <Chart
        description={`${label}, ${startLabel} to ${endLabel}. Lowest ${lowest}, highest ${highest}.`}
        amounts={points.map(({ amount }) => amount)}
        xLabels={
          isOneWeek
            ? points.map((point) => formatDate(point.range.start, 'dd'))
            : [startLabel, endLabel]
        }
        {...chartProps}
      />
      {isSheetOpen && (
        <Sheet title={label} closeLabel="Close" onClose={() => setIsSheetOpen(false)}>
          {points.map(
            (point) =>
              point.amount !== null && (
                <SplitRow
                  key={point.range.start}
                  accessory={<Text>{formatAmount(point.amount)}</Text>}
                >
                  <Text color="secondaryText">{formatBucket(point.range, unit)}</Text>
                </SplitRow>
              ),
          )}
        </Sheet>
      )}
    </Card>
  );
}
