import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { MATCH_LABELS } from '@/content/labels';
import { MAX_RATING } from '@/domain/fields';
import type { WeeklyReview } from '@/domain/records/review';

import { ALIGNMENT_QUESTION, REVIEW_QUESTIONS } from './questions';

export function ReviewAnswers({ review }: { review: WeeklyReview }): ReactElement {
  const { answers, alignment } = review;
  return (
    <>
      {REVIEW_QUESTIONS.map((question, index) => (
        <Card key={question} label={question}>
          <Text>{answers[index]}</Text>
        </Card>
      ))}
      <Card label={ALIGNMENT_QUESTION}>
        <Text>{`${MATCH_LABELS[alignment - 1]} | ${alignment} of ${MAX_RATING}`}</Text>
      </Card>
    </>
  );
}
