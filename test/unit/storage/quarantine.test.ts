import { saveJournalEntry } from '@/stores/journal';
import { getRecords } from '@/stores/records';
import { quarantineCorruptData } from '@/stores/userData';
import { StorageError } from '@/test/fakes/storage';

import { getDataset, installApp, listLoadProblems, relaunchApp, startApp } from '../support/app';
import { buildCompleteDataset } from '../support/datasets';
import { buildEntry, buildJournalDraft } from '../support/records';

const TRUNCATED_PAGE = '{"version":1,"records":[{"id":';
const PARTLY_VALID_PAGE = JSON.stringify({
  version: 1,
  records: [buildEntry({ id: 'invalid', mood: 9 }), buildEntry({ id: 'valid' })],
});

/** `textsByKey` overwrites pages of the complete dataset. */
async function launchWithPages(textsByKey) {
  const { storage } = await installApp(buildCompleteDataset());
  for (const [key, text] of Object.entries(textsByKey)) storage.entries.set(key, text);
  await startApp();
  return storage;
}

describe('quarantineCorruptData', () => {
  test('keeps the valid records, and an exact copy of the page', async () => {
    await launchWithPages({ journal: PARTLY_VALID_PAGE });

    await quarantineCorruptData();

    expect(getDataset()).toMatchObject({
      journal: [{ id: 'valid' }],
      quarantine: [{ key: 'journal', text: PARTLY_VALID_PAGE }],
    });
  });

  test('writes the copy before it rewrites the page', async () => {
    const storage = await launchWithPages({ journal: PARTLY_VALID_PAGE });

    await quarantineCorruptData();

    expect(storage.writes).toMatchObject([{ key: 'quarantine' }, { key: 'journal' }]);
  });

  test('makes the database writable again', async () => {
    await launchWithPages({ journal: TRUNCATED_PAGE });
    await quarantineCorruptData();

    await saveJournalEntry(buildJournalDraft());

    expect(getRecords('journal')).toEqual([buildEntry()]);
  });

  test('leaves the page in place when the copy cannot be written', async () => {
    const storage = await launchWithPages({ journal: TRUNCATED_PAGE });
    storage.injectWriteFault('reject');

    await expect(quarantineCorruptData()).rejects.toThrow(StorageError);

    expect(listLoadProblems()).toMatchObject([{ rawText: TRUNCATED_PAGE }]);
  });

  test.each([0, 1, 2])('keeps one copy of each page after a crash at write %i', async (index) => {
    const storage = await launchWithPages({ journal: TRUNCATED_PAGE, quarantine: 'An older copy' });
    storage.injectWriteFault('crash', index);
    await expect(quarantineCorruptData()).rejects.toThrow(StorageError);
    await relaunchApp();

    await quarantineCorruptData();

    expect(getRecords('quarantine')).toMatchObject([
      { key: 'journal', text: TRUNCATED_PAGE },
      { key: 'quarantine', text: 'An older copy' },
    ]);
  });

  test('refuses to touch the page of a newer version', async () => {
    const storage = await launchWithPages({ journal: '{"version":2,"entries":[]}' });

    await expect(quarantineCorruptData()).rejects.toThrow('corrupt page');

    expect(storage.writes).toEqual([]);
  });
});
