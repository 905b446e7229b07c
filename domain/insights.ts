import { groupBy, sumBy } from './arrays';
import type { Dataset } from './dataset';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  filterByRange,
  getLastDateOfMonth,
  type LocalDate,
} from './dates';
import { excludeArchived } from './names';
import type { JournalEntry } from './records/journal';
import type { SolitudeSession } from './records/solitude';
import { sumMinutes } from './totals';

const PRESET_DAY_COUNTS = { week: 7, month: 30, all: 7 } as const;
const MAX_DAYS_FOR_DAILY_BUCKETS = 31;
const MAX_DAYS_FOR_WEEKLY_BUCKETS = 26 * DAYS_PER_WEEK;

export type RangePreset = keyof typeof PRESET_DAY_COUNTS;
export type BucketUnit = 'day' | 'week' | 'month';

interface SeriesPoint {
  range: DateRange;
  /** Null when `range` has no records. */
  amount: number | null;
}

export interface Series {
  unit: BucketUnit;
  points: SeriesPoint[];
}

type DatedRecords = Pick<Dataset, 'journal' | 'solitude' | 'activityLogs'>;

export function hasInsights(
  records: DatedRecords & Pick<Dataset, 'dayProgress' | 'items'>,
): boolean {
  const { journal, solitude, activityLogs, dayProgress, items } = records;
  return (
    [journal, solitude, activityLogs, excludeArchived(items)].some((list) => list.length > 0) ||
    dayProgress.some((progress) => progress.done)
  );
}

/** Every range ends on `today`. `all` covers at least a week, and reaches the earliest record. */
export function getPresetRange(
  preset: RangePreset,
  { journal, solitude, activityLogs }: DatedRecords,
  today: LocalDate,
): DateRange {
  let start = addDays(today, 1 - PRESET_DAY_COUNTS[preset]);
  if (preset === 'all') {
    for (const { date } of [...journal, ...solitude, ...activityLogs]) {
      if (date < start) start = date;
    }
  }
  return { start, end: today };
}

function chooseBucketUnit(range: DateRange): BucketUnit {
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  if (dayCount <= MAX_DAYS_FOR_DAILY_BUCKETS) return 'day';
  return dayCount <= MAX_DAYS_FOR_WEEKLY_BUCKETS ? 'week' : 'month';
}

/** Weeks are counted from `range.start`. Months are calendar months. */
function getBucketStart(date: LocalDate, unit: BucketUnit, range: DateRange): LocalDate {
  if (unit === 'day') return date;
  if (unit === 'month') return `${date.slice(0, 7)}-01`;
  return addDays(date, -(countDaysBetween(range.start, date) % DAYS_PER_WEEK));
}

function getBucketEnd(start: LocalDate, unit: BucketUnit): LocalDate {
  if (unit === 'day') return start;
  return unit === 'month' ? getLastDateOfMonth(start) : addDays(start, DAYS_PER_WEEK - 1);
}

function buildSeries<Item extends { date: LocalDate }>(
  records: readonly Item[],
  range: DateRange,
  aggregateBucket: (records: Item[]) => number,
): Series {
  const unit = chooseBucketUnit(range);
  const buckets = groupBy(filterByRange(records, range), ({ date }) =>
    getBucketStart(date, unit, range),
  );
  const points: SeriesPoint[] = [];
  let start = getBucketStart(range.start, unit, range);
  while (start <= range.end) {
    const end = getBucketEnd(start, unit);
    const bucket = buckets.get(start);
    points.push({
      range: { start, end: end < range.end ? end : range.end },
      amount: bucket ? aggregateBucket(bucket) : null,
    });
    start = addDays(end, 1);
  }
  return { unit, points };
}

export function buildSolitudeSeries(
  sessions: readonly SolitudeSession[],
  range: DateRange,
): Series {
  return buildSeries(sessions, range, sumMinutes);
}

/** The mean of the daily means, so that a date with several entries has no extra weight. */
function getMeanMood(entries: readonly JournalEntry[]): number {
  const days = [...groupBy(entries, (entry) => entry.date).values()];
  return sumBy(days, (day) => sumBy(day, (entry) => entry.mood) / day.length) / days.length;
}

export function buildMoodSeries(entries: readonly JournalEntry[], range: DateRange): Series {
  return buildSeries(entries, range, getMeanMood);
}
