import { findById } from './arrays';
import { addDays, type ClockReading, type LocalDate } from './dates';
import { type JournalDraft, type JournalEntry, JournalEntrySchema } from './records/journal';
import { parseInput } from './validation';

const BACKDATING_DEADLINE = '04:00';

/** Yesterday's date while a new entry may still take it, and null after `BACKDATING_DEADLINE`. */
export function getBackdatingDate(now: ClockReading): LocalDate | null {
  return now.time < BACKDATING_DEADLINE ? addDays(now.date, -1) : null;
}

/** The id of the draft that has never been saved as an entry. */
export function findNewEntryId(
  draftIds: readonly string[],
  journal: readonly JournalEntry[],
): string | undefined {
  return draftIds.find((id) => !findById(journal, id));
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
