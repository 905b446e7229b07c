import { getBackdatingDate } from '@/domain/journal';
import { readClock } from '@/stores/clock';
import {
  deleteJournalEntry,
  getPromptOnDate,
  openJournalDraft,
  saveJournalEntry,
} from '@/stores/journal';
import { getRecords } from '@/stores/records';

import { foregroundApp, getLatestProgram, getToday, launchApp, relaunchApp } from '../support/app';
import { buildEntry, buildJournalDraft, buildProgram, TODAY } from '../support/records';
import { catchFieldErrors } from '../support/validation';

function writeNewDraft() {
  return { ...openJournalDraft(undefined), text: 'A quiet evening.', mood: 4 };
}

describe('saveJournalEntry', () => {
  test.each([
    ['right-to-left text', 'مشيت 30 دقيقة بدون YouTube.'],
    ['spacing and line breaks', '  One.\n\n\tTwo.  '],
    ['5,000 emoji', '🌱'.repeat(5000)],
  ])('stores %s unchanged', async (_description, text) => {
    await launchApp();

    await saveJournalEntry(buildJournalDraft({ text }));
    await relaunchApp();

    expect(getRecords('journal')).toEqual([buildEntry({ text })]);
  });

  test('requires text and a mood', async () => {
    await launchApp();
    const draft = buildJournalDraft({ text: ' \n', mood: null });

    expect(await catchFieldErrors(() => saveJournalEntry(draft))).toEqual({
      text: 'Write something first. One line is enough.',
      mood: 'Choose a mood.',
    });
  });

  test('allows several entries on one date', async () => {
    await launchApp({ journal: [buildEntry()] });

    await saveJournalEntry(writeNewDraft());

    expect(getRecords('journal')).toMatchObject([{ date: TODAY }, { date: TODAY }]);
  });

  test('saves once on a double tap', async () => {
    await launchApp();
    const draft = writeNewDraft();

    await Promise.all([saveJournalEntry(draft), saveJournalEntry(draft)]);

    expect(getRecords('journal')).toHaveLength(1);
  });
});

describe('deleteJournalEntry', () => {
  test('deletes only the given entry', async () => {
    await launchApp({ journal: [buildEntry(), buildEntry({ id: 'other' })] });

    await deleteJournalEntry('entry');

    expect(getRecords('journal')).toMatchObject([{ id: 'other' }]);
  });
});

describe('the date and prompt of an entry', () => {
  const DAY_9 = { date: '2027-03-09', promptId: 'prompt-9' };

  test('are fixed when the editor opens', async () => {
    await launchApp({ now: '2027-03-09T23:55Z' });
    const draft = writeNewDraft();
    await foregroundApp('2027-03-10T00:05Z');

    await saveJournalEntry(draft);

    expect(getRecords('journal')).toMatchObject([DAY_9]);
  });

  test('stay the same through a later edit', async () => {
    await launchApp({ now: '2027-03-20T12:00Z', journal: [buildEntry()] });

    await saveJournalEntry({ ...openJournalDraft('entry'), text: 'Edited.' });

    expect(getRecords('journal')).toMatchObject([{ ...DAY_9, text: 'Edited.' }]);
  });

  test('can be those of yesterday at 00:40', async () => {
    await launchApp({ now: '2027-03-10T00:40Z' });
    const date = getBackdatingDate(readClock());
    const promptId = getPromptOnDate(getLatestProgram(), date, getToday()).id;

    await saveJournalEntry({ ...writeNewDraft(), date, promptId });

    expect(getRecords('journal')).toMatchObject([DAY_9]);
  });

  test('never put a new entry in the future after a flight west', async () => {
    await launchApp({ now: '2027-03-09T01:00Z' });
    const draft = writeNewDraft();
    await foregroundApp('2027-03-08T20:00-10:00', 'Pacific/Honolulu');

    await saveJournalEntry(draft);

    expect(getRecords('journal')).toMatchObject([{ date: '2027-03-08' }]);
  });

  test('are not shifted by an edit after a flight west', async () => {
    await launchApp({ now: '2027-03-09T01:00Z', journal: [buildEntry()] });
    await foregroundApp('2027-03-08T20:00-10:00', 'Pacific/Honolulu');

    await saveJournalEntry(openJournalDraft('entry'));

    expect(getRecords('journal')).toMatchObject([DAY_9]);
  });
});

describe('getPromptOnDate', () => {
  test('stays on the day of a pause', () => {
    const program = buildProgram({ state: 'paused', pausedOn: '2027-03-05' });

    expect(getPromptOnDate(program, TODAY, TODAY).id).toBe('prompt-5');
  });

  test.each([
    ['missing', undefined],
    ['not started', buildProgram({ state: 'not_started', startDate: '2027-06-01' })],
    ['completed', buildProgram({ state: 'completed' })],
    ['abandoned', buildProgram({ state: 'abandoned', startDate: '2027-04-01' })],
  ])('rotates by the day of the year when the program is %s', (_description, program) => {
    // 10 April is day 100, and 100 mod 30 is index 10.
    expect(getPromptOnDate(program, '2027-04-10', '2027-04-10').id).toBe('prompt-11');
  });
});
