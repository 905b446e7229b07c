import { parsePageKey } from '@/storage/pages';
import { deleteJournalEntry, saveJournalEntry } from '@/stores/journal';
import { getRecords } from '@/stores/records';

import { launchApp, relaunchApp } from '../support/app';
import { buildEntry, buildJournalDraft, buildList } from '../support/records';

/** A journal page holds 30 entries. */
async function launchWithEntries(entryCount) {
  const { storage } = await launchApp({ journal: buildList(buildEntry, entryCount) });
  return storage;
}

describe('a save', () => {
  test.each([
    [29, 'journal'],
    [30, 'journal.2'],
    [60, 'journal.3'],
  ])('after %i entries writes only the key %s', async (entryCount, key) => {
    const storage = await launchWithEntries(entryCount);

    await saveJournalEntry(buildJournalDraft());

    expect(storage.writes).toMatchObject([{ key }]);
  });

  test('of an edit writes only the key that holds the record', async () => {
    const storage = await launchWithEntries(70);

    await saveJournalEntry(buildJournalDraft({ id: 'record-35', text: 'Edited.' }));

    expect(storage.writes).toMatchObject([{ key: 'journal.2' }]);
  });

  test('writes the format version with the records', async () => {
    const storage = await launchWithEntries(0);

    await saveJournalEntry(buildJournalDraft());

    const page = JSON.parse(storage.entries.get('journal'));
    expect(page).toEqual({ version: 1, records: [buildEntry()] });
  });

  test('keeps the insertion order when an earlier page has room', async () => {
    await launchWithEntries(35);
    await deleteJournalEntry('record-0');

    await saveJournalEntry(buildJournalDraft({ id: 'newest' }));
    await relaunchApp();

    expect(getRecords('journal').at(-1).id).toBe('newest');
  });
});

describe('a deletion', () => {
  test('of the only record of a page removes its key', async () => {
    const storage = await launchWithEntries(31);

    await deleteJournalEntry('record-30');

    expect(storage.writes).toEqual([{ key: 'journal.2', value: null }]);
  });
});

describe('the loader', () => {
  test('orders pages by number, whatever the order of the keys', async () => {
    const storage = await launchWithEntries(330);
    storage.entries = new Map([...storage.entries].reverse());

    await relaunchApp();

    expect(getRecords('journal')).toEqual(buildList(buildEntry, 330));
  });

  test.each(['journal', 'journal.2'])('reads the pages after a gap at %s', async (key) => {
    const storage = await launchWithEntries(70);
    storage.entries.delete(key);

    await relaunchApp();

    expect(getRecords('journal')).toHaveLength(40);
  });
});

describe('parsePageKey', () => {
  test.each([
    ['journal', 1],
    ['journal.12', 12],
  ])('reads %s as page %i', (key, pageNumber) => {
    expect(parsePageKey(key)).toEqual({ collection: 'journal', pageNumber });
  });

  test.each(['journal.0', 'journal.1', 'journal.02', 'journal.old', 'diary', 'constructor'])(
    'ignores %s',
    (key) => {
      expect(parsePageKey(key)).toBeUndefined();
    },
  );
});
