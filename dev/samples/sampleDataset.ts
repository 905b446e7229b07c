import { listIntegers } from '@/domain/arrays';
import { createCompositeId, type Dataset } from '@/domain/dataset';
import { addDays, type LocalDate, type Timestamp } from '@/domain/dates';
import { createItem } from '@/domain/inventory';
import { UNDECIDED_POLICY } from '@/domain/policies';
import { createProgram } from '@/domain/program';
import { FREE_DAY_COUNT } from '@/domain/progress';
import { parseRatingsInput } from '@/domain/ratings';
import type { UsagePolicy } from '@/domain/records/inventory';
import { PROGRAM_DAY_COUNT } from '@/domain/records/program';
import { getItemDecision } from '@/domain/reintroduction';
import { createReviewDraft, getWeekDays, REVIEW_WEEKS } from '@/domain/reviews';
import { createProfile } from '@/domain/values';
import { createDataset } from '@/storage/collections';

import { ACTIVITIES, ENTRY_TEXTS, INTENTION, ITEMS, REVIEW_ANSWERS, VALUES } from './sampleRecords';

const PROGRAM_ID = 'sample';
const MISSED_DAY = 9;
const SLIP_DAYS = [6, 11, 19];
const RATINGS = [
  { dayNumber: 1, ratings: { family: 2, rest: 2, craft: 1 } },
  { dayNumber: 30, ratings: { family: 4, rest: 3, craft: 4 } },
] as const;
const STAYS_REMOVED: UsagePolicy = { ...UNDECIDED_POLICY, decision: 'remove' };
const RETURNS: UsagePolicy = {
  decision: 'restrict',
  rule: 'Drawing lessons on the laptop, Saturdays.',
  valueLink: 'craft',
  practicalNeed: false,
};

interface SampleDay {
  day: number;
  date: LocalDate;
}

function getNoon(date: LocalDate): Timestamp {
  return `${date}T12:00:00.000Z`;
}

function createInventory(
  dayNumber: number,
  updatedAt: Timestamp,
): Pick<Dataset, 'items' | 'itemDecisions'> {
  const items = ITEMS.map((item) => ({
    ...createItem(item, updatedAt),
    ...(dayNumber > 2 && item),
  }));
  const itemDecisions = items
    .filter((item) => dayNumber > PROGRAM_DAY_COUNT && item.decision === 'remove')
    .map((item) => ({
      ...getItemDecision([], PROGRAM_ID, item),
      second: item.id === 'youtube' ? RETURNS : STAYS_REMOVED,
    }));
  return {
    items: items.map((item) => ({
      ...item,
      ...itemDecisions.find(({ itemId }) => itemId === item.id)?.second,
    })),
    itemDecisions,
  };
}

function createDailyRecords(days: SampleDay[]): Partial<Dataset> {
  return {
    dayProgress: days.map(({ day, date }) => ({
      id: createCompositeId(PROGRAM_ID, day),
      programId: PROGRAM_ID,
      dayNumber: day,
      taskId: `task-${day}`,
      done: true,
      doneAt: getNoon(date),
      doneOn: date,
    })),
    journal: days.map(({ day, date }) => ({
      id: `entry-${day}`,
      date,
      promptId: `prompt-${day}`,
      text: ENTRY_TEXTS[day % ENTRY_TEXTS.length] ?? '',
      mood: Math.round(2.5 + day / 15 + Math.sin(day) * 0.8),
      updatedAt: getNoon(date),
    })),
    solitude: days.map(({ day, date }) => ({
      id: `session-${day}`,
      date,
      minutes: 10 + ((day * 7) % 30),
      source: 'timer',
      note: '',
    })),
    activityLogs: days.map(({ day, date }) => ({
      id: `log-${day}`,
      activityId: ACTIVITIES[day % ACTIVITIES.length]?.id ?? '',
      date,
      minutes: 30 + 15 * (day % 4),
      note: '',
    })),
    slips: days
      .filter(({ day }) => SLIP_DAYS.includes(day))
      .map(({ day, date }) => ({
        id: `slip-${day}`,
        itemId: 'youtube',
        date,
        trigger: 'tired',
        note: '',
      })),
  };
}

interface SampleOptions {
  /** From 1 to 31. */
  dayNumber: number;
  today: LocalDate;
  /** Defaults to true after the free days. */
  isUnlocked?: boolean;
}

/** A reset that is on `dayNumber` at `today`, with records for each earlier day but `MISSED_DAY`. */
export function createSampleDataset({
  dayNumber,
  today,
  isUnlocked = dayNumber > FREE_DAY_COUNT,
}: SampleOptions): Dataset {
  const startDate = addDays(today, 1 - dayNumber);
  const createdAt = getNoon(startDate);
  const pastDays = listIntegers(1, dayNumber - 1)
    .filter((day) => day !== MISSED_DAY && (isUnlocked || day <= FREE_DAY_COUNT))
    .map((day) => ({ day, date: addDays(startDate, day - 1) }));
  const reviewedWeeks = REVIEW_WEEKS.filter(
    (week) => isUnlocked && getWeekDays(week).lastDay < dayNumber,
  );

  return {
    ...createDataset(() => []),
    ...createInventory(dayNumber, createdAt),
    ...createDailyRecords(pastDays),
    profile: [
      {
        ...createProfile('profile', createdAt),
        values: VALUES.map(({ id }) => id),
        intention: INTENTION,
        unlocked: isUnlocked,
      },
    ],
    values: VALUES,
    programs: [createProgram(PROGRAM_ID, startDate, startDate)],
    valueRatings: RATINGS.filter((input) => input.dayNumber < dayNumber).flatMap((input) =>
      parseRatingsInput({ ...input, programId: PROGRAM_ID }, VALUES),
    ),
    activities: ACTIVITIES.map((activity) => ({
      ...activity,
      fromSuggestion: true,
      archived: false,
    })),
    reviews: reviewedWeeks.map((week) => ({
      ...createReviewDraft(PROGRAM_ID, week),
      answers: REVIEW_ANSWERS,
      alignment: Math.min(week + 2, 4),
      completedAt: getNoon(addDays(startDate, getWeekDays(week).lastDay - 1)),
    })),
  };
}
