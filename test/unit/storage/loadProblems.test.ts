import { openDatabase } from '@/stores/database';
import { saveJournalEntry } from '@/stores/journal';
import { getRecords } from '@/stores/records';
import { StorageError } from '@/test/fakes/storage';

import {
  foregroundApp,
  installApp,
  launchApp,
  listLoadProblems,
  relaunchApp,
  startApp,
} from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';
import { buildEntry, buildJournalDraft, buildList, buildProfile } from '../support/records';

const journal = buildList(buildEntry, 12);

test('empty storage is a fresh install, not a problem', async () => {
  await launchApp(EMPTY_DATASET);

  expect(listLoadProblems()).toEqual([]);
});

test('a failure to list the keys is a problem, not a fresh install', async () => {
  const { storage } = await installApp();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new StorageError('Failed to list keys'));

  await startApp();

  expect(listLoadProblems()).toEqual([{ kind: 'read_failed' }]);
});

describe.each([
  ['cannot be read', 'read_failed', (storage) => storage.unreadableKeys.add('journal')],
  ['is cut short', 'corrupt', (storage) => storage.replaceText('journal', /.{40}$/, '')],
  ['is empty text', 'corrupt', (storage) => storage.entries.set('journal', '')],
  ['has no version', 'corrupt', (storage) => storage.replaceText('journal', '"version":1,', '')],
  [
    'has one invalid record',
    'corrupt',
    (storage) => storage.replaceText('journal', '"mood":4', '"mood":9'),
  ],
  [
    'comes from a newer version',
    'newer_version',
    (storage) => storage.replaceText('journal', '"version":1', '"version":2'),
  ],
])('a journal page that %s', (_description, kind, damageStorage) => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await installApp({ journal }));
    damageStorage(storage);
    await startApp();
  });

  test(`is reported as ${kind}`, () => {
    expect(listLoadProblems()).toMatchObject([{ kind, page: { collection: 'journal' } }]);
  });

  test('blocks saves', async () => {
    await expect(saveJournalEntry(buildJournalDraft())).rejects.toThrow('not writable');

    expect(storage.writes).toEqual([]);
  });

  test('blocks the background write of a completed program', async () => {
    await foregroundApp('2027-04-05T12:00Z');

    expect(storage.writes).toEqual([]);
  });
});

test('a retry after a failed read shows all 12 entries', async () => {
  const { storage } = await installApp({ journal });
  storage.unreadableKeys.add('journal');
  await startApp();
  storage.unreadableKeys.clear();

  await openDatabase();

  expect(listLoadProblems()).toEqual([]);
  expect(getRecords('journal')).toEqual(journal);
});

test('an unreadable profile leaves the reminder and the widgets as they were', async () => {
  const profile = [buildProfile({ reminderTime: '21:00' })];
  const { storage, reminders, widgets } = await launchApp({ profile });
  storage.unreadableKeys.add('profile');

  await relaunchApp();

  expect(reminders.scheduled.time).toBe('21:00');
  expect(widgets.content.status).toBe('unlocked');
});
