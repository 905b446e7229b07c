import { saveJournalDraft, saveJournalEntry } from '@/stores/journal';
import { deleteAllData, exportData } from '@/stores/userData';
import { StorageError } from '@/test/fakes/storage';

import { getDataset, launchApp, relaunchApp, waitUntilIdle } from '../support/app';
import { buildCompleteDataset, EMPTY_DATASET } from '../support/datasets';
import { buildJournalDraft, buildProfile } from '../support/records';

const DATASET = buildCompleteDataset({
  profile: [buildProfile({ reminderTime: '21:00' })],
  quarantine: [{ id: 'copy', key: 'journal', text: '{' }],
});

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
  await exportData();
});

function expectEverythingCleared() {
  expect(getDataset()).toEqual(EMPTY_DATASET);
  expect([...services.storage.entries.keys()]).toEqual([]);
  expect(services.reminders.scheduled).toBeNull();
  expect(services.widgets.content).toEqual({ status: 'empty' });
  expect(services.files.exportedFiles).toEqual([]);
}

describe('deleteAllData', () => {
  test('clears the records, the reminder, the widgets and old export files', async () => {
    await deleteAllData();
    await waitUntilIdle();

    expectEverythingCleared();
  });

  test('is not undone by saves that are pending before or behind it', async () => {
    services.storage.writeDelayMs = 100;

    await Promise.allSettled([
      saveJournalEntry(buildJournalDraft({ id: 'before' })),
      deleteAllData(),
      saveJournalDraft(buildJournalDraft({ id: 'behind' })),
      waitUntilIdle(),
    ]);

    expectEverythingCleared();
  });

  // Write 0 sets the erase marker, 1 to 17 remove the pages, and 18 removes the marker.
  test.each([1, 9, 18])('finishes at the next launch after a crash at write %i', async (index) => {
    services.storage.injectWriteFault('crash', index);
    await expect(deleteAllData()).rejects.toThrow(StorageError);

    await relaunchApp();

    expectEverythingCleared();
  });

  test('deletes nothing when its first write is rejected', async () => {
    services.storage.injectWriteFault('reject');

    await expect(deleteAllData()).rejects.toThrow(StorageError);

    expect(getDataset()).toEqual(DATASET);
  });
});
