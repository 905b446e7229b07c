import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useOpenPaidScreen } from '@/app/paywall/useOpenPaidScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatDate } from '@/domain/dates';
import { MAX_RATING } from '@/domain/fields';
import type { Program } from '@/domain/records/program';
import { findReview, listDueWeeks, REVIEW_WEEKS } from '@/domain/reviews';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import { useIsUnlocked } from '@/stores/unlock';

interface ProgramReviewsProps {
  program: Program;
  isLatest: boolean;
}

function ProgramReviews({ program, isLatest }: ProgramReviewsProps): ReactElement {
  const { navigate } = useStackNavigation();
  const openPaidScreen = useOpenPaidScreen();
  const reviews = useRecords('reviews');
  const dueLabel = useIsUnlocked() ? 'Ready to write' : 'Comes with the unlock';
  const dueWeeks = listDueWeeks(program, reviews, useToday());

  function renderWeek(week: number): ReactElement | null {
    const params = { programId: program.id, week };
    const review = findReview(reviews, program.id, week);
    if (!review && !dueWeeks.includes(week)) return null;
    return (
      <ListRow
        key={week}
        title={`Week ${week} review`}
        detail={review ? `Matched your values ${review.alignment} of ${MAX_RATING}` : dueLabel}
        // What the participant has already written is never locked.
        onPress={() => (review ? navigate('Review', params) : openPaidScreen('Review', params))}
      />
    );
  }

  const pastTitle = `Reset of ${formatDate(program.startDate, 'D MMM YYYY')}`;
  return (
    <Section title={isLatest ? 'Weekly reviews' : pastTitle}>
      {REVIEW_WEEKS.map(renderWeek)}
    </Section>
  );
}

/** The due and finished reviews of every program, latest program first. */
export function ReviewList(): ReactElement[] {
  return [...useRecords('programs')]
    .reverse()
    .map((program, index) => (
      <ProgramReviews key={program.id} program={program} isLatest={index === 0} />
    ));
}
