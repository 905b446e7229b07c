import { type ReactElement, useCallback } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { useDraftAutosave } from '@/app/forms/useDraftAutosave';
import { useForm } from '@/app/forms/useForm';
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
  const form = useForm(() => openReviewDraft(programId, week));
  const { values, fieldErrors, setField } = form;
  const draftStatus = useDraftAutosave(values, saveReviewDraft);
  const setAlignment = useCallback((rating: number) => setField('alignment', rating), [setField]);

  function setAnswer(index: number, text: string): void {
    const answers: ReviewDraft['answers'] = [...values.answers];
    answers[index] = text;
    setField('answers', answers);
  }

  return (
    <FormPage form={form} draftStatus={draftStatus} onSave={saveReview} {...pageProps}>
      <WeekSummary programId={programId} week={week} />
      {REVIEW_QUESTIONS.map((question, index) => (
        <TextField
          key={question}
          label={question}
          size="paragraph"
          lengthLimit={LENGTH_LIMITS.reviewAnswer}
          value={values.answers[index] ?? ''}
          error={fieldErrors[`answers.${index}`]}
          onChange={(text) => setAnswer(index, text)}
        />
      ))}
      <RatingField
        label={ALIGNMENT_QUESTION}
        name="Match"
        ratingLabels={MATCH_LABELS}
        value={values.alignment}
        error={fieldErrors.alignment}
        onChange={setAlignment}
      />
    </FormPage>
  );
}
