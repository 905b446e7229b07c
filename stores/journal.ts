import { PROMPTS } from '@/content';
import { findById, getById } from '@/domain/arrays';
import { type Prompt, selectPrompt } from '@/domain/content';
import type { LocalDate } from '@/domain/dates';
import { hasVisibleText } from '@/domain/fields';
import { findNewEntryId, parseJournalDraft } from '@/domain/journal';
import { getLatestProgram } from '@/domain/program';
import { getDayOnDate } from '@/domain/programDates';
import { type JournalDraft, JournalDraftSchema } from '@/domain/records/journal';
import type { Program } from '@/domain/records/program';
import { parseInput } from '@/domain/validation';

import { readClock } from './clock';
import { runMutation } from './database';
import { runDraftMutation } from './drafts';
import { getRecords, useRecordIds, useRecords } from './records';
import { createId } from './services';

export function getPromptOnDate(
  program: Program | undefined,
  date: LocalDate,
  today: LocalDate,
): Prompt {
  return selectPrompt(PROMPTS, getDayOnDate(program, date, today), date);
}

export function useHasNewEntryDraft(): boolean {
  return findNewEntryId(useRecordIds('journalDrafts'), useRecords('journal')) !== undefined;
}

/** Resumes a stored draft if there is one. Without `entryId`, the draft is for a new entry. */
export function openJournalDraft(entryId: string | undefined): JournalDraft {
  const journal = getRecords('journal');
  const drafts = getRecords('journalDrafts');
  if (entryId) return findById(drafts, entryId) ?? getById(journal, entryId);

  const draftIds = drafts.map(({ id }) => id);
  const storedDraft = findById(drafts, findNewEntryId(draftIds, journal));
  if (storedDraft) return storedDraft;
  const { date } = readClock();
  const prompt = getPromptOnDate(getLatestProgram(getRecords('programs')), date, date);
  return { id: createId(), date, promptId: prompt.id, text: '', mood: null };
}

/** A draft without text is removed. */
export function saveJournalDraft(draft: JournalDraft): Promise<void> {
  return runDraftMutation(draft.id, (database) =>
    hasVisibleText(draft.text)
      ? database.putRecords('journalDrafts', parseInput(JournalDraftSchema, draft))
      : database.removeRecord('journalDrafts', draft.id),
  );
}

export function deleteJournalDraft(id: string): Promise<void> {
  return runMutation((database) => database.removeRecord('journalDrafts', id));
}

export function saveJournalEntry(draft: JournalDraft): Promise<void> {
  return runMutation(async (database, now) => {
    await database.putRecords('journal', parseJournalDraft(draft, database.dataset.journal, now));
    await database.removeRecord('journalDrafts', draft.id);
  });
}

export function deleteJournalEntry(id: string): Promise<void> {
  return runMutation(async (database) => {
    // In the other order, an interruption would leave the deleted text behind as a draft.
    await database.removeRecord('journalDrafts', id);
    await database.removeRecord('journal', id);
  });
}
