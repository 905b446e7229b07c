import { findById } from './arrays';
import type { Dataset } from './dataset';
import { addDays, type ClockReading, type LocalDate } from './dates';
import { type JournalDraft, type JournalEntry, JournalEntrySchema } from './records/journal';
import { parseInput } from './validation';

const BACKDATING_DEADLINE = '04:00';

/** The dates that a new entry may take: today, and before `BACKDATING_DEADLINE` also yesterday. */
export function listEntryDates(now: ClockReading): LocalDate[] {
  return now.time < BACKDATING_DEADLINE ? [addDays(now.date, -1), now.date] : [now.date];
}

/** The draft of an entry that has never been saved. */
export function findNewEntryDraft({
  journal,
  journalDrafts,
}: Pick<Dataset, 'journal' | 'journalDrafts'>): JournalDraft | undefined {
  return journalDrafts.find((draft) => !findById(journal, draft.id));
}

export function parseJournalDraft(
  draft: JournalDraft,
  journal: readonly JournalEntry[],
  now: ClockReading,
): JournalEntry {
  // The date of a new entry is in the future if the participant has travelled west since opening it.
  const isNewInFuture = draft.date > now.date && !findById(journal, draft.id);
  return parseInput(JournalEntrySchema, {
    ...draft,
    date: isNewInFuture ? now.date : draft.date,
    updatedAt: now.timestamp,
  });
}
