import { PROMPTS } from '@/content';
import { type Prompt, selectPrompt } from '@/domain/content';
import type { LocalDate } from '@/domain/dates';
import { hasVisibleText } from '@/domain/fields';
import { parseJournalDraft } from '@/domain/journal';
import { getDayOnDate } from '@/domain/programDates';
import { type JournalDraft, JournalDraftSchema } from '@/domain/records/journal';
import type { Program } from '@/domain/records/program';
import { parseInput } from '@/domain/validation';

import { runMutation } from './database';

export function getPromptOnDate(
  program: Program | undefined,
  date: LocalDate,
  today: LocalDate,
): Prompt {
  return selectPrompt(PROMPTS, getDayOnDate(program, date, today), date);
}

/** A draft without text is removed. */
export function saveJournalDraft(draft: JournalDraft): Promise<void> {
  if (!hasVisibleText(draft.text)) return deleteJournalDraft(draft.id);
  return runMutation((database) =>
    database.put('journalDrafts', parseInput(JournalDraftSchema, draft)),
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
