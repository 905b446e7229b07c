import { sumBy } from '@/domain/arrays';
import { addDays } from '@/domain/dates';
import { getPresetRange } from '@/domain/insights';
import { countStreakDays } from '@/domain/streak';
import { getPeriodTotals } from '@/domain/totals';
import { saveActivityLog } from '@/stores/activities';
import { saveJournalEntry } from '@/stores/journal';

import { getDataset, launchApp } from '../support/app';
import {
  buildActivity,
  buildActivityLog,
  buildEntry,
  buildJournalDraft,
  buildList,
  TODAY,
} from '../support/records';

/** One entry and two 30-minute logs on each of the `dayCount` dates that end today. */
async function launchWithHistory({ dayCount, text }) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(TODAY, -index)).reverse();
  const { storage } = await launchApp({
    journal: buildList(buildEntry, dayCount, (index) => ({ date: dates[index], text })),
    activities: [buildActivity()],
    activityLogs: buildList(buildActivityLog, 2 * dayCount, (index) => ({
      date: dates[Math.floor(index / 2)],
    })),
  });
  return storage;
}

describe('after five years of 1,500-character entries in Chinese', () => {
  const history = { dayCount: 1825, text: '静'.repeat(1500) };

  test('the totals are exact', async () => {
    await launchWithHistory(history);

    const totals = getPeriodTotals(getDataset(), getPresetRange('all', getDataset(), TODAY));

    expect(totals).toMatchObject({ entryCount: 1825, activityMinutes: 109_500 });
  });

  test('the streak reaches the first entry', async () => {
    await launchWithHistory(history);

    expect(countStreakDays(getDataset(), TODAY)).toBe(1825);
  });

  test('no stored value is over 1 MB', async () => {
    const storage = await launchWithHistory(history);

    const sizes = [...storage.entries.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});

describe('after ten years of 500-character entries', () => {
  const text = 'a'.repeat(500);

  test.each([
    ['a new entry', () => saveJournalEntry(buildJournalDraft({ text }))],
    ['an entry in a full page', () => saveJournalEntry(buildEntry({ id: 'record-0', text }))],
    ['an activity log', () => saveActivityLog(buildActivityLog({ minutes: '30' }))],
  ])('saving %s writes at most 40 KB', async (_description, saveRecord) => {
    const storage = await launchWithHistory({ dayCount: 3650, text });

    await saveRecord();

    const byteCount = sumBy(storage.writes, ({ value }) => Buffer.byteLength(value));
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(40_000);
  });
});
