import type { ReactElement } from 'react';

import { EntryContent } from '@/app/journal/EntryContent';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { ReviewAnswers } from '@/app/review/ReviewAnswers';
import { IntentionCard } from '@/app/values/IntentionCard';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { filterByRange, formatDateRange, sortNewestFirst } from '@/domain/dates';
import { findReview, getWeekDays } from '@/domain/reviews';
import { useProgramDates } from '@/stores/program';
import { useRecords } from '@/stores/records';

export function FirstWeekScreen({ route }: ScreenProps<'FirstWeek'>): ReactElement {
  const { programId } = route.params;
  const dates = useProgramDates(programId, getWeekDays(1));
  const entries = sortNewestFirst(filterByRange(useRecords('journal'), dates)).reverse();
  const review = findReview(useRecords('reviews'), programId, 1);
  return (
    <StackPage metadata={formatDateRange(dates)} title="Your first week">
      <IntentionCard />
      {entries.map((entry) => (
        <Card key={entry.id}>
          <EntryContent entry={entry} />
        </Card>
      ))}
      <Section title="Your week 1 review">{review && <ReviewAnswers review={review} />}</Section>
      {entries.length === 0 && !review && (
        <EmptyState
          icon="book-open"
          title="Nothing was written that week."
          hint="Memory will do. Where were you on the first quiet evening, and what did you do with your hands?"
        />
      )}
    </StackPage>
  );
}
