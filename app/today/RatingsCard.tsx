import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { BarList } from '@/components/art/BarList';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/ui/Card';
import { MAX_RATING } from '@/domain/fields';
import { areAllRated, getRatingsByValue } from '@/domain/ratings';
import { PROGRAM_DAY_COUNT } from '@/domain/records/program';
import { getValueLabel, listPastValues } from '@/domain/values';
import { useCurrentValues, useValueRecords } from '@/stores/profile';
import { useRecords } from '@/stores/records';

function describeRatings(first: number | undefined, last: number | undefined): string {
  if (first && last) return `${first} to ${last}`;
  if (first) return `${first} at the start`;
  return last ? `${last} now` : 'not rated';
}

export function RatingsCard({ programId }: { programId: string }): ReactElement {
  const { navigate } = useStackNavigation();
  const values = useCurrentValues();
  const valueRecords = useValueRecords();
  const valueRatings = useRecords('valueRatings');
  const firstRatings = getRatingsByValue(valueRatings, programId, 1);
  const lastRatings = getRatingsByValue(valueRatings, programId, PROGRAM_DAY_COUNT);
  const ratedPastValues = listPastValues(valueRecords).filter(
    ({ id }) => firstRatings[id] ?? lastRatings[id],
  );
  const bars = [...values, ...ratedPastValues].map(({ id, name }) => ({
    label: getValueLabel(valueRecords, id) ?? name,
    amount: lastRatings[id] ?? firstRatings[id] ?? 0,
    amountLabel: describeRatings(firstRatings[id], lastRatings[id]),
  }));
  return (
    <Card label="How well your days match | day 1 and day 30">
      <BarList bars={bars} maxAmount={MAX_RATING} />
      {!areAllRated(values, lastRatings) && (
        <Button
          label="Rate your values"
          onPress={() => navigate('RateValues', { programId, dayNumber: PROGRAM_DAY_COUNT })}
        />
      )}
    </Card>
  );
}
