// The two fixtures are what release 1.0 wrote for the same records. Phones and files hold that
// format for good, so a change of format needs a migration, never an edit of the fixtures.
import exportFile from '@/test/cases/formatVersion1/export.json';
import storedPages from '@/test/cases/formatVersion1/storage.json';

import {
  exportText,
  importText,
  installApp,
  launchApp,
  listLoadProblems,
  startApp,
} from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';

async function exportRecords() {
  return JSON.parse(await exportText()).records;
}

test('the stored keys of version 1 open with every record', async () => {
  const { storage } = await installApp(EMPTY_DATASET);
  for (const [key, page] of Object.entries(storedPages)) {
    storage.entries.set(key, JSON.stringify(page));
  }

  await startApp();

  expect(listLoadProblems()).toEqual([]);
  expect(await exportRecords()).toMatchObject(exportFile.records);
});

test('an export file of version 1 is imported with every record', async () => {
  await launchApp(EMPTY_DATASET);

  await importText(JSON.stringify(exportFile));

  expect(await exportRecords()).toMatchObject(exportFile.records);
});
