import {
  deleteJournalDraft,
  deleteJournalEntry,
  openJournalDraft,
  saveJournalDraft,
  saveJournalEntry,
} from '@/stores/journal';
import { getRecords } from '@/stores/records';
import { StorageError } from '@/test/fakes/storage';

import { launchApp, relaunchApp } from '../support/app';
import { buildEntry, buildJournalDraft } from '../support/records';

test.each([
  ['without a mood', { mood: null }],
  ['over the length limit of an entry', { text: 'a'.repeat(6000) }],
])('a new draft %s survives a killed app', async (_description, fields) => {
  await launchApp();
  await saveJournalDraft(buildJournalDraft(fields));

  await relaunchApp();

  expect(openJournalDraft(undefined)).toEqual(buildJournalDraft(fields));
});

test('of several queued versions of a draft, only the last is written', async () => {
  const { storage } = await launchApp();
  const versions = ['R', 'Ra', 'Rai', 'Rain'].map((text) => buildJournalDraft({ text }));

  await Promise.all(versions.map(saveJournalDraft));

  expect(storage.writes).toEqual([
    { key: 'journalDrafts', value: expect.stringContaining('"Rain"') },
  ]);
});

describe('the draft of an edit', () => {
  const draft = buildJournalDraft({ text: 'Half a thought' });
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchApp({ journal: [buildEntry()], journalDrafts: [draft] }));
  });

  test('is resumed when its entry is opened', () => {
    expect(openJournalDraft('entry').text).toBe('Half a thought');
  });

  test('is not resumed for a new entry', () => {
    expect(openJournalDraft(undefined).text).toBe('');
  });

  test('leaves the entry as it was when it is discarded', async () => {
    await deleteJournalDraft('entry');

    expect(openJournalDraft('entry').text).toBe('A quiet evening.');
  });

  test.each([
    ['the entry is saved', () => saveJournalEntry(draft)],
    ['the entry is deleted', () => deleteJournalEntry('entry')],
    ['its text is erased', () => saveJournalDraft({ ...draft, text: '' })],
  ])('is removed when %s', async (_description, runAction) => {
    await runAction();

    expect(getRecords('journalDrafts')).toEqual([]);
  });

  test('is kept when the entry cannot be written', async () => {
    storage.injectWriteFault('reject');

    await expect(saveJournalEntry(draft)).rejects.toThrow(StorageError);

    expect(getRecords('journalDrafts')).toEqual([draft]);
  });
});
