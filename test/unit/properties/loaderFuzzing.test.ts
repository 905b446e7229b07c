import * as fc from 'fast-check';

import { serializePage } from '@/storage/pages';
import { getRecords } from '@/stores/records';
import { quarantineCorruptData } from '@/stores/userData';

import { createCorruptionArbitrary } from './corruption';
import { testProperty } from './testProperty';
import { installApp, listLoadProblems, startApp } from '../support/app';
import { buildCompleteDataset } from '../support/datasets';

const DATASET = buildCompleteDataset({ quarantine: [{ id: 'copy', key: 'journal', text: '{' }] });

const corruptPageArbitrary = fc.oneof(
  ...Object.entries(DATASET).map(([key, records]) =>
    fc.record({ key: fc.constant(key), text: createCorruptionArbitrary(serializePage(records)) }),
  ),
);

async function checkLoad({ key, text }) {
  const { storage } = await installApp(DATASET);
  storage.entries.set(key, text);

  await startApp();

  if (listLoadProblems().length === 0) {
    // The change left the page valid, as an edit inside a note does.
    expect(getRecords(key)).toHaveLength(JSON.parse(text).records.length);
    return;
  }
  expect(listLoadProblems()).toMatchObject([{ page: { collection: key } }]);
  expect(storage.writes).toEqual([]);

  if (listLoadProblems()[0].kind === 'corrupt') {
    await quarantineCorruptData();
    expect(listLoadProblems()).toEqual([]);
    expect(getRecords('quarantine')).toContainEqual(expect.objectContaining({ key, text }));
  }
}

testProperty(
  'a damaged page either loads with every record, or is reported and its text is kept',
  corruptPageArbitrary,
  checkLoad,
);
