import { PROMPTS } from '@/content';
import { findById, getById } from '@/domain/arrays';
import { type Prompt, selectPrompt } from '@/domain/content';
import type { LocalDate } from '@/domain/dates';
import { hasVisibleText } from '@/domain/fields';
import { parseJournalDraft } from '@/domain/journal';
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
  const journal = useRecords('journal');
  return useRecordIds('journalDrafts').some((id) => !findById(journal, id));
}

/** Resumes a stored draft if there is one. Without `entryId`, the draft is for a new entry. */
export function openJournalDraft(entryId: string | undefined): JournalDraft {
  const journal = getRecords('journal');
  const drafts = getRecords('journalDrafts');
  if (entryId) return findById(drafts, entryId) ?? getById(journal, entryId);

  const storedDraft = drafts.find(({ id }) => !findById(journal, id));
  if (storedDraft) return storedDraft;
  const { date } = readClock();
  const prompt = getPromptOnDate(getRecords('programs').at(-1), date, date);
  return { id: createId(), date, promptId: prompt.id, text: '', mood: null };
}

/** A draft without text is removed. */
export function saveJournalDraft(draft: JournalDraft): Promise<void> {
  return runDraftMutation(draft.id, (database) =>
    hasVisibleText(draft.text)
      ? database.put('journalDrafts', parseInput(JournalDraftSchema, draft))
      : database.remove('journalDrafts', draft.id),
  );
}

export function deleteJournalDraft(id: string): Promise<void> {
  return runMutation((database) => database.remove('journalDrafts', id));
}

export function saveJournalEntry(draft: JournalDraft): Promise<void> {
  return runMutation(async (database, now) => {
    await database.put('journal', parseJournalDraft(draft, database.dataset.journal, now));
    await database.remove('journalDrafts', draft.id);
  });
}

export function deleteJournalEntry(id: string): Promise<void> {
  return runMutation(async (database) => {
    // In the other order, an interruption would leave the deleted text behind as a draft.
    await database.remove('journalDrafts', id);
    await database.remove('journal', id);
  });
}
