import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { useForm } from '@/app/forms/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { Spacer } from '@/components/common/layout';
import { RatingField } from '@/components/common/RatingField';
import { Text } from '@/components/common/Text';
import { MATCH_LABELS } from '@/content/labels';
import { getRatingsByValue } from '@/domain/ratings';
import { describeValue } from '@/domain/values';
import { useCurrentValues } from '@/stores/profile';
import { saveValueRatings } from '@/stores/progress';
import { getRecords } from '@/stores/records';

export function RateValuesScreen({ route }: ScreenProps<'RateValues'>): ReactElement {
  const { programId, dayNumber } = route.params;
  const values = useCurrentValues();
  const form = useForm(() => getRatingsByValue(getRecords('valueRatings'), programId, dayNumber));
  return (
    <FormPage
      metadata={`Your values | day ${dayNumber}`}
      title="How well do your days match?"
      form={form}
      onSave={(ratings) => saveValueRatings({ programId, dayNumber, ratings })}
    >
      <Text>Go by where your time went in the past week.</Text>
      <Spacer />
      {values.map((value) => (
        <RatingField
          key={value.id}
          {...form.getFieldProps(value.id)}
          label={describeValue(value)}
          name={value.name}
          ratingLabels={MATCH_LABELS}
          value={form.values[value.id] ?? null}
        />
      ))}
    </FormPage>
  );
}
