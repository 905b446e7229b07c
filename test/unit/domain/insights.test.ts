import {
  buildMoodSeries,
  buildSolitudeSeries,
  getPresetRange,
  hasInsights,
} from '@/domain/insights';

import { buildDataset } from '../support/datasets';
import {
  buildActivityLog,
  buildDayProgress,
  buildEntry,
  buildItem,
  buildSession,
  TODAY,
} from '../support/records';

function listAmounts({ points }) {
  return points.map(({ amount }) => amount);
}

describe('hasInsights', () => {
  test('is false with only a profile and a program', () => {
    expect(hasInsights(buildDataset())).toBe(false);
  });

  test.each([
    ['journal', buildEntry()],
    ['solitude', buildSession()],
    ['activityLogs', buildActivityLog()],
    ['dayProgress', buildDayProgress()],
    ['items', buildItem()],
  ])('is true with one record in %s', (collection, record) => {
    expect(hasInsights(buildDataset({ [collection]: [record] }))).toBe(true);
  });
});

describe('getPresetRange', () => {
  const dataset = buildDataset({ activityLogs: [buildActivityLog({ date: '2025-06-01' })] });

  test.each([
    ['week', '2027-03-03'],
    ['month', '2027-02-08'],
    ['all', '2025-06-01'],
  ])('%s runs from %s to today', (preset, start) => {
    expect(getPresetRange(preset, dataset, TODAY)).toEqual({ start, end: '2027-03-09' });
  });

  test('all covers at least a week', () => {
    const range = getPresetRange('all', buildDataset({ journal: [buildEntry()] }), TODAY);

    expect(range.start).toBe('2027-03-03');
  });
});

describe('buildSolitudeSeries', () => {
  function buildSeries(dates, start) {
    const sessions = dates.map((date) => buildSession({ date, minutes: 20 }));
    return buildSolitudeSeries(sessions, { start, end: TODAY });
  }

  test.each([
    [31, 'day', '2027-02-07'],
    [32, 'week', '2027-02-06'],
    [182, 'week', '2026-09-09'],
    [183, 'month', '2026-09-08'],
  ])('groups a range of %i days by %s', (_dayCount, expectedUnit, start) => {
    expect(buildSeries([], start).unit).toBe(expectedUnit);
  });

  test('sums each date of the range, and no other', () => {
    const dates = ['2027-03-06', '2027-03-07', '2027-03-09', '2027-03-09', '2027-03-10'];

    expect(listAmounts(buildSeries(dates, '2027-03-07'))).toEqual([20, null, 40]);
  });

  test('sums weeks from the start of the range', () => {
    const dates = ['2027-02-03', '2027-02-09', '2027-02-10', '2027-03-09'];

    expect(listAmounts(buildSeries(dates, '2027-02-03'))).toEqual([40, 20, null, null, 20]);
  });

  test('sums calendar months', () => {
    const dates = ['2026-09-05', '2026-12-01', '2026-12-31', '2027-01-01'];

    const series = buildSeries(dates, '2026-09-05');

    expect(listAmounts(series)).toEqual([20, null, null, 40, 20, null, null]);
  });

  test('ends a partial last point today', () => {
    const { points } = buildSeries([], '2026-01-01');

    expect(points.at(-1).range).toEqual({ start: '2027-03-01', end: '2027-03-09' });
  });
});

describe('buildMoodSeries', () => {
  const entries = [
    buildEntry({ date: '2027-03-07', mood: 1 }),
    buildEntry({ date: '2027-03-09', mood: 4 }),
    buildEntry({ date: '2027-03-09', mood: 5 }),
  ];

  test('gives the mean of each date, and a gap for a date without entries', () => {
    const series = buildMoodSeries(entries, { start: '2027-03-07', end: TODAY });

    expect(listAmounts(series)).toEqual([1, null, 4.5]);
  });

  test('gives each date of a week the same weight', () => {
    const series = buildMoodSeries(entries, { start: '2027-02-03', end: TODAY });

    expect(listAmounts(series).at(-1)).toBe(2.75);
  });
});
