import { getProfile } from '@/stores/profile';
import { getRecords } from '@/stores/records';
import { importData } from '@/stores/userData';
import { StorageError } from '@/test/fakes/storage';

import { getDataset, importText, launchApp, relaunchApp, waitUntilIdle } from '../support/app';
import { buildCompleteDataset, EMPTY_DATASET } from '../support/datasets';
import { buildExportText } from '../support/exportFile';
import { buildEntry, buildList, buildProfile } from '../support/records';

const EXPORT_TEXT = buildExportText();
const TEXT_WITH_REMINDER = buildExportText({ profile: [buildProfile({ reminderTime: '07:30' })] });

/** A replacer for `JSON.stringify`. */
function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

let reminders;
let storage;

beforeEach(async () => {
  ({ reminders, storage } = await launchApp(EMPTY_DATASET));
});

test.each([
  ['no changes', EXPORT_TEXT],
  ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
  ['CRLF line endings', `${EXPORT_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(EXPORT_TEXT), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(EXPORT_TEXT))],
  ['another key order', JSON.stringify(JSON.parse(EXPORT_TEXT), reverseKeys)],
  ['Unicode escapes', EXPORT_TEXT.replace('🌱', '\\ud83c\\udf31')],
])('a file saved with %s gives every record', async (_description, text) => {
  await importText(text);

  expect(getDataset()).toEqual(buildCompleteDataset());
});

test('a long list is split into pages, in order', async () => {
  const journal = buildList(buildEntry, 61);

  await importText(buildExportText({ journal }));

  expect(storage.entries.has('journal.3')).toBe(true);
  expect(getRecords('journal')).toEqual(journal);
});

test('a file that claims the unlock does not unlock', async () => {
  await importText(EXPORT_TEXT.replace('"unlocked": false', '"unlocked": true'));

  expect(getProfile().unlocked).toBe(false);
});

test('a malformed quarantined text blocks no other record', async () => {
  const validCopy = { id: 'copy', key: 'journal', text: '{' };

  await importText(buildExportText({ quarantine: [42, validCopy] }));

  expect(getDataset()).toEqual(buildCompleteDataset({ quarantine: [validCopy] }));
});

test('an imported reminder is scheduled once its permission is granted', async () => {
  reminders.permission = 'denied';

  await importText(TEXT_WITH_REMINDER);
  await waitUntilIdle();

  expect(reminders.scheduled.time).toBe('07:30');
});

test('a failed permission request does not stop the import', async () => {
  jest.spyOn(reminders, 'requestPermission').mockRejectedValue(new Error('The request failed'));

  await importText(TEXT_WITH_REMINDER);

  expect(getRecords('journal')).toHaveLength(1);
});

test('the values of an interrupted onboarding are replaced', async () => {
  await launchApp({ ...EMPTY_DATASET, values: [{ id: 'rest', name: 'Rest', meaning: '' }] });

  await importText(EXPORT_TEXT);

  expect(getRecords('values')).toMatchObject([{ name: 'Family' }, { name: 'Craft' }]);
});

test('a cancelled file picker changes nothing', async () => {
  await importData();

  expect(storage.writes).toEqual([]);
});

// Write 0 sets the erase marker, 1 to 16 store the pages, and 17 removes the marker.
test.each([0, 1, 9, 17])('a crash at write %i is undone at the next launch', async (index) => {
  storage.injectWriteFault('crash', index);
  await expect(importText(EXPORT_TEXT)).rejects.toThrow(StorageError);

  await relaunchApp();

  expect([...storage.entries.keys()]).toEqual([]);
});

test('a rejected write is undone at once', async () => {
  storage.injectWriteFault('reject', 9);

  await expect(importText(EXPORT_TEXT)).rejects.toThrow(StorageError);

  expect([...storage.entries.keys()]).toEqual([]);
});
