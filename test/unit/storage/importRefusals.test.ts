import { readImportFile } from '@/storage/importFile';

import { importText, launchApp, relaunchApp } from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';
import { buildExportText } from '../support/exportFile';
import { buildEntry, buildItem, buildProgram } from '../support/records';
import { catchFieldErrors } from '../support/validation';

const EXPORT_TEXT = buildExportText();
const WRONG_FILE_MESSAGE = 'This file is not a Fallow export, which is a JSON file saved as UTF-8.';
const NOT_EMPTY_MESSAGE =
  'This phone already holds Fallow records, and an export can only go into an empty app.';

async function expectRefusal(storage, text, message) {
  expect(await catchFieldErrors(() => importText(text))).toEqual({ file: message });
  expect(storage.writes).toEqual([]);
}

test.each([
  ['no content', ' \n', 'This file is empty.'],
  ['text that is not JSON', 'date,minutes\n2027-03-09,30', WRONG_FILE_MESSAGE],
  ['the JSON of another app', '{"version": 3, "entries": []}', WRONG_FILE_MESSAGE],
  [
    'its end cut off',
    EXPORT_TEXT.slice(0, -200),
    'This file is cut off or damaged. Try a fresh copy of the export.',
  ],
  [
    'a newer version',
    '{"format": "fallow-export", "version": 2}',
    'This export comes from a newer version of Fallow. Update the app, then try again.',
  ],
  [
    'no records',
    '{"format": "fallow-export", "version": 1}',
    'This export is damaged: its version or its records are missing.',
  ],
  [
    'a missing collection',
    buildExportText({ slips: undefined }),
    'This export is damaged: in your slips, the list of records is missing.',
  ],
  [
    'an invalid field',
    buildExportText({ journal: [buildEntry(), buildEntry({ id: 'other', date: '2027-02-30' })] }),
    'This export is damaged: in your journal, record 2 has no valid “date”.',
  ],
  [
    'a record that is not an object',
    buildExportText({ journal: [null] }),
    'This export is damaged: in your journal, record 1 has no valid “content”.',
  ],
  [
    'a duplicate id',
    buildExportText({ journal: [buildEntry(), buildEntry()] }),
    'This export is damaged: in your journal, a record appears twice.',
  ],
  [
    'a duplicate name',
    buildExportText({ items: [buildItem(), buildItem({ id: 'other', name: 'WHATSAPP' })] }),
    'This export is damaged: in your inventory, a name appears twice.',
  ],
  [
    'a dangling link',
    buildExportText({ items: [buildItem({ valueLink: 'missing' })] }),
    'This export is damaged: in your inventory, a record refers to something that is missing.',
  ],
  [
    'two active programs',
    buildExportText({ programs: [buildProgram(), buildProgram({ id: 'other' })] }),
    'This export is damaged: in your programs, there is more than one current record.',
  ],
])('a file with %s is refused, and changes nothing', async (_description, text, message) => {
  const { storage } = await launchApp(EMPTY_DATASET);

  await expectRefusal(storage, text, message);
});

test('a file over 50 MB is refused without being read', async () => {
  const file = { sizeBytes: 50_000_001, readText: jest.fn() };

  expect(await catchFieldErrors(() => readImportFile(file))).toEqual({
    file: 'This file is over 50 MB, which is more than Fallow can read.',
  });
  expect(file.readText).not.toHaveBeenCalled();
});

test('an app that holds records refuses a valid file', async () => {
  const { storage } = await launchApp();

  await expectRefusal(storage, EXPORT_TEXT, NOT_EMPTY_MESSAGE);
});

test('an app whose only records are unreadable refuses a valid file', async () => {
  const { storage } = await launchApp({ ...EMPTY_DATASET, journal: [buildEntry()] });
  storage.unreadableKeys.add('journal');
  await relaunchApp();

  await expectRefusal(storage, EXPORT_TEXT, NOT_EMPTY_MESSAGE);
});
