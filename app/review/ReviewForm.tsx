import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { useDraftForm } from '@/app/forms/useDraftForm';
import { RatingField } from '@/components/common/RatingField';
import { TextField } from '@/components/common/TextField';
import { MATCH_LABELS } from '@/content/labels';
import { LENGTH_LIMITS } from '@/domain/fields';
import type { ReviewDraft } from '@/domain/records/review';
import { openReviewDraft, saveReview, saveReviewDraft } from '@/stores/reviews';

import { ALIGNMENT_QUESTION, REVIEW_QUESTIONS } from './questions';
import { WeekSummary } from './WeekSummary';

interface ReviewFormProps {
  programId: string;
  week: number;
  metadata: string;
  title: string;
  onSaved(): void;
}

export function ReviewForm({ programId, week, ...pageProps }: ReviewFormProps): ReactElement {
  const form = useDraftForm(() => openReviewDraft(programId, week), saveReviewDraft);

  function setAnswer(index: number, text: string): void {
    const answers: ReviewDraft['answers'] = [...form.getDraft().answers];
    answers[index] = text;
    form.setText('answers', answers);
  }

  return (
    <FormPage form={form} onSave={saveReview} {...pageProps}>
      <WeekSummary programId={programId} week={week} />
      {REVIEW_QUESTIONS.map((question, index) => (
        <TextField
          key={question}
          label={question}
          size="paragraph"
          lengthLimit={LENGTH_LIMITS.reviewAnswer}
          isUncontrolled
          value={form.values.answers[index] ?? ''}
          error={form.fieldErrors[`answers.${index}`]}
          onChange={(text) => setAnswer(index, text)}
        />
      ))}
      <RatingField
        label={ALIGNMENT_QUESTION}
        name="Match"
        ratingLabels={MATCH_LABELS}
        {...form.getFieldProps('alignment')}
      />
    </FormPage>
  );
}
