import { runMutation } from '@/stores/database';
import { deleteJournalEntry, saveJournalEntry } from '@/stores/journal';
import { getRecords } from '@/stores/records';
import { saveMissedAnswer } from '@/stores/reintroduction';
import { saveSlip } from '@/stores/slips';
import { StorageError } from '@/test/fakes/storage';

import { installApp, launchApp, relaunchApp, startApp, waitUntilIdle } from '../support/app';
import {
  buildEntry,
  buildItem,
  buildItemDecision,
  buildJournalDraft,
  buildSlip,
} from '../support/records';

describe('with writes that take 2 s', () => {
  beforeEach(async () => {
    const { storage } = await launchApp();
    storage.writeDelayMs = 2000;
  });

  test('a save is neither acknowledged nor shown before its write resolves', async () => {
    const handleSaved = jest.fn();

    const save = saveJournalEntry(buildJournalDraft()).then(handleSaved);
    await jest.advanceTimersByTimeAsync(1999);

    expect(handleSaved).not.toHaveBeenCalled();
    expect(getRecords('journal')).toEqual([]);
    await Promise.all([save, waitUntilIdle()]);
  });

  test('overlapping saves are stored in the order of their calls', async () => {
    const drafts = [
      buildJournalDraft({ id: 'first', mood: 1 }),
      buildJournalDraft({ id: 'second', mood: 2 }),
      buildJournalDraft({ id: 'first', mood: 3 }),
    ];

    await Promise.all([...drafts.map(saveJournalEntry), waitUntilIdle()]);
    await relaunchApp();

    expect(getRecords('journal')).toMatchObject([
      { id: 'first', mood: 3 },
      { id: 'second', mood: 2 },
    ]);
  });
});

describe.each(['reject', 'reject_after_write'])('after a save that fails with %s', (fault) => {
  beforeEach(async () => {
    const { storage } = await launchApp({
      items: [buildItem()],
      itemDecisions: [buildItemDecision({ missed: 'no' })],
    });
    storage.injectWriteFault(fault);
    await expect(saveJournalEntry(buildJournalDraft())).rejects.toThrow(StorageError);
  });

  test('the record is not shown', () => {
    expect(getRecords('journal')).toEqual([]);
  });

  test('a retry stores the record once', async () => {
    await saveJournalEntry(buildJournalDraft());
    await relaunchApp();

    expect(getRecords('journal')).toEqual([buildEntry()]);
  });

  test.each([
    ['its deletion', () => deleteJournalEntry('entry')],
    ['a save to another key', () => saveSlip(buildSlip())],
    [
      'a save that changes nothing',
      () => saveMissedAnswer({ programId: 'program', itemId: 'whatsapp', missed: 'no' }),
    ],
  ])('the record is not in storage once %s is acknowledged', async (_description, runAction) => {
    await runAction();
    await relaunchApp();

    expect(getRecords('journal')).toEqual([]);
  });
});

describe('nothing is written', () => {
  test('by a launch', async () => {
    const { storage } = await launchApp({ journal: [buildEntry()] });

    expect(storage.writes).toEqual([]);
  });

  test('before loading has ended', async () => {
    const { storage } = await installApp({ journal: [buildEntry()] });
    const launch = startApp();

    await expect(deleteJournalEntry('entry')).rejects.toThrow('not writable');
    await launch;

    expect(storage.writes).toEqual([]);
  });

  test('for a record that links a missing id', async () => {
    const { storage } = await launchApp();

    await expect(saveSlip(buildSlip())).rejects.toThrow('links an id that does not exist');

    expect(storage.writes).toEqual([]);
  });

  test('for a record that the loader would reject', async () => {
    const { storage } = await launchApp();

    const save = runMutation((database) => database.putRecords('journal', buildEntry({ mood: 6 })));

    await expect(save).rejects.toThrow('Choose a mood.');
    expect(storage.writes).toEqual([]);
  });
});
