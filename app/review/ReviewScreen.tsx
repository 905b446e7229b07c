import { type ReactElement, useState } from 'react';

import { ConfirmButton } from '@/app/forms/ConfirmButton';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button, IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { formatDateRange } from '@/domain/dates';
import { findReview, getWeekDays } from '@/domain/reviews';
import { useProgramDates } from '@/stores/program';
import { useRecordIds, useRecords } from '@/stores/records';
import { deleteReviewDraft } from '@/stores/reviews';

import { ReviewAnswers } from './ReviewAnswers';
import { ReviewForm } from './ReviewForm';
import { WeekSummary } from './WeekSummary';

/** The form until the review is saved, and the review to reread from then on. */
export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const { programId, week } = route.params;
  const review = findReview(useRecords('reviews'), programId, week);
  const draftIds = useRecordIds('reviewDrafts');
  const [isEditing, setIsEditing] = useState(!review);
  const days = getWeekDays(week);
  const dates = useProgramDates(programId, days);
  const heading = {
    metadata: `Days ${days.firstDay}–${days.lastDay} | ${formatDateRange(dates)}`,
    title: `Week ${week} review`,
  };

  if (!review || isEditing) {
    return <ReviewForm {...heading} {...route.params} onSaved={() => setIsEditing(false)} />;
  }
  return (
    <StackPage
      {...heading}
      secondaryAction={
        <IconButton label="Edit answers" icon="edit-2" onPress={() => setIsEditing(true)} />
      }
      mainAction={<Button variant="filled" label="Done" onPress={navigation.goBack} />}
    >
      {draftIds.includes(review.id) && (
        <Card>
          <Text>You have changes that are not saved. Edit your answers to finish them.</Text>
          <ConfirmButton
            label="Discard unsaved changes"
            question="Discard this draft?"
            consequence="The saved review stays as it was."
            confirmLabel="Discard"
            action={() => deleteReviewDraft(review.id)}
          />
        </Card>
      )}
      <ReviewAnswers review={review} />
      <Card>
        <Text>A change lasts longer once it is written into a rule.</Text>
        <Button label="Edit a rule" onPress={() => navigation.navigate('Rules')} />
      </Card>
      <WeekSummary programId={programId} week={week} />
    </StackPage>
  );
}
