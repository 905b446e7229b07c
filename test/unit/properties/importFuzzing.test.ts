import { COLLECTIONS } from '@/storage/collections';

import { createCorruptionArbitrary } from './corruption';
import { listDanglingLinks } from './model';
import { testProperty } from './testProperty';
import { getDataset, importText, launchApp, listLoadProblems, waitUntilIdle } from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';
import { buildExportText } from '../support/exportFile';
import { catchFieldErrors } from '../support/validation';

const corruptFileArbitrary = createCorruptionArbitrary(buildExportText());

function expectEveryRecordImported(text) {
  const { records } = JSON.parse(text);
  const { quarantine, ...checkedCollections } = getDataset();
  for (const [name, importedRecords] of Object.entries(checkedCollections)) {
    expect(importedRecords).toHaveLength(records[COLLECTIONS[name].recordName].length);
  }
}

async function checkImport(text) {
  const { storage } = await launchApp(EMPTY_DATASET);

  const fieldErrors = await catchFieldErrors(() => importText(text));
  await waitUntilIdle();

  if (fieldErrors) {
    expect(fieldErrors).toEqual({ file: expect.stringMatching(/^This (file|export) .+\.$/) });
    expect(storage.writes).toEqual([]);
  } else {
    expectEveryRecordImported(text);
    expect(listLoadProblems()).toEqual([]);
    expect(listDanglingLinks(getDataset())).toEqual([]);
  }
}

testProperty(
  'a damaged file is either imported with every record, or refused with a message and no write',
  corruptFileArbitrary,
  checkImport,
);
