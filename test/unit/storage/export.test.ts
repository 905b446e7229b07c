import { saveJournalEntry } from '@/stores/journal';
import { deleteAllData, exportData } from '@/stores/userData';

import {
  exportText,
  getDataset,
  importText,
  launchApp,
  relaunchApp,
  waitUntilIdle,
} from '../support/app';
import { buildCompleteDataset, EMPTY_DATASET } from '../support/datasets';
import { buildEntry, buildJournalDraft, buildList, buildProfile, NOW } from '../support/records';

test('the file is named after the local date', async () => {
  const { files } = await launchApp({ now: '2027-03-10T07:00+09:00', timeZone: 'Asia/Tokyo' });

  await exportData();

  expect(files.exportedFiles).toMatchObject([{ fileName: 'fallow-2027-03-10.json' }]);
});

test('the file never carries the unlock', async () => {
  await launchApp({ profile: [buildProfile({ unlocked: true, unlockCheckedAt: NOW })] });

  const { records } = JSON.parse(await exportText());

  expect(records.Profile).toMatchObject([{ unlocked: false, unlockCheckedAt: null }]);
});

test('the file includes a save whose write is still pending', async () => {
  const { storage } = await launchApp({ journal: buildList(buildEntry, 10) });
  storage.writeDelayMs = 2000;

  void saveJournalEntry(buildJournalDraft());
  const [text] = await Promise.all([exportText(), waitUntilIdle()]);

  expect(JSON.parse(text).records.JournalEntry).toHaveLength(11);
});

test('export, delete all, import and export again gives the same file', async () => {
  await launchApp(buildCompleteDataset());
  const originalText = await exportText();

  await deleteAllData();
  await importText(originalText);

  expect(await exportText()).toBe(originalText);
});

describe.each([
  ['corrupt', '{"version', (storage) => storage.entries.set('activities', '{"version')],
  ['unreadable', '', (storage) => storage.unreadableKeys.add('activities')],
])('an export while the activities are %s', (_description, expectedText, damageStorage) => {
  beforeEach(async () => {
    const { storage } = await launchApp(buildCompleteDataset());
    damageStorage(storage);
    await relaunchApp();
  });

  test('names their key, with any text that could be read', async () => {
    const { records } = JSON.parse(await exportText());

    expect(records.QuarantinedText).toMatchObject([{ key: 'activities', text: expectedText }]);
  });

  test('can be imported, although other records link to them', async () => {
    const text = await exportText();
    await launchApp(EMPTY_DATASET);

    await importText(text);

    expect(getDataset()).toMatchObject({
      activityLogs: [{ activityId: 'sketching' }],
      quarantine: [{ text: expectedText }],
    });
  });
});
