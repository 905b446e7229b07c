import { type ReactElement, useMemo, useState } from 'react';

import { DecisionCounts } from '@/app/inventory/DecisionCounts';
import { ValueTimeCard } from '@/app/values/ValueTimeCard';
import { BarList, createDurationBar } from '@/components/art/BarList';
import { createOptions, RadioGroup } from '@/components/common/RadioGroup';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { StatGrid } from '@/components/ui/StatGrid';
import { CATEGORY_LABELS } from '@/content/labels';
import { getPresetRange, hasInsights, type RangePreset } from '@/domain/insights';
import { countStreakDays } from '@/domain/streak';
import { formatCount, formatDuration } from '@/domain/text';
import { listCategoryTotals } from '@/domain/totals';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import { usePeriodTotals } from '@/stores/totals';

import { MoodChart } from './MoodChart';
import { SolitudeChart } from './SolitudeChart';

const RANGE_OPTIONS = createOptions<RangePreset>({
  week: '7 days',
  month: '30 days',
  all: 'All time',
});

/** Memoized, because the streak reads the whole history and does not depend on the range. */
function useStreakDayCount(): number {
  const journal = useRecords('journal');
  const solitude = useRecords('solitude');
  const dayProgress = useRecords('dayProgress');
  const today = useToday();
  return useMemo(
    () => countStreakDays({ journal, solitude, dayProgress }, today),
    [journal, solitude, dayProgress, today],
  );
}

export function InsightsDashboard(): ReactElement {
  const [preset, setPreset] = useState<RangePreset>('week');
  const today = useToday();
  const records = {
    journal: useRecords('journal'),
    solitude: useRecords('solitude'),
    activityLogs: useRecords('activityLogs'),
    dayProgress: useRecords('dayProgress'),
    items: useRecords('items'),
  };
  const streakDayCount = useStreakDayCount();
  const range = getPresetRange(preset, records, today);
  const totals = usePeriodTotals(range);
  const categoryBars = listCategoryTotals(totals.activityTotals).map(({ category, minutes }) =>
    createDurationBar(CATEGORY_LABELS[category], minutes),
  );

  if (!hasInsights(records)) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title="Your patterns will appear after a few days."
        hint="They are drawn from your journal, your solitude and the activities you log."
      />
    );
  }
  return (
    <>
      <RadioGroup
        label="Range"
        options={RANGE_OPTIONS}
        columnCount={3}
        value={preset}
        onChange={setPreset}
      />
      <StatGrid
        stats={[
          { label: 'streak', figure: formatCount(streakDayCount, 'day') },
          { label: 'solitude', figure: formatDuration(totals.solitudeMinutes) },
          { label: 'offline', figure: formatDuration(totals.activityMinutes) },
        ]}
      />
      <SolitudeChart range={range} />
      <MoodChart range={range} />
      <Card label="Offline time by category">
        {categoryBars.length > 0 ? (
          <BarList bars={categoryBars} />
        ) : (
          <Text>No activities logged in this range.</Text>
        )}
      </Card>
      <ValueTimeCard label="Offline time by value" totals={totals.valueTotals} />
      <Section title="Your inventory now">
        <DecisionCounts />
      </Section>
    </>
  );
}
