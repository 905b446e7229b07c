import { getDayOfYear } from '@/domain/dates';
import { getProgramDay, getStage } from '@/domain/program';
import { countStreakDays } from '@/domain/streak';
import { resumeProgram } from '@/stores/program';
import cases from '@/test/cases/days.json';

import { getDataset, getLatestProgram, getToday, launchApp } from '../support/app';
import {
  buildActivity,
  buildActivityLog,
  buildDayProgress,
  buildEntry,
  buildList,
  buildProgram,
  buildSession,
} from '../support/records';

function launchWithProgram({ now, timeZone, startDate, pausedOn, pausedDaysTotal }, state) {
  const program = buildProgram({ startDate, pausedOn, pausedDaysTotal, state });
  return launchApp({ now, timeZone, programs: [program] });
}

function getProgramStatus() {
  const program = getLatestProgram();
  const today = getToday();
  const day = getProgramDay(program, today);
  return { today, day, stage: day && getStage(day), state: program.state };
}

function buildOnDates(buildRecord, dates) {
  return buildList(buildRecord, dates.length, (index) => ({ date: dates[index] }));
}

describe('the program day at launch', () => {
  test.each(cases.programDay)('$name ($timeZone)', async (testCase) => {
    await launchWithProgram(testCase, testCase.storedState);

    expect(getProgramStatus()).toEqual(testCase.expected);
  });
});

describe('resuming a paused program', () => {
  test.each(cases.resume)('$name ($timeZone)', async (testCase) => {
    await launchWithProgram(testCase, 'paused');

    await resumeProgram();

    const { pausedDaysTotal } = getLatestProgram();
    expect({ ...getProgramStatus(), pausedDaysTotal }).toEqual(testCase.expected);
  });
});

describe('the streak', () => {
  test.each(cases.streak)('$name ($timeZone)', async (testCase) => {
    const { now, timeZone, doneTasks } = testCase;
    await launchApp({
      now,
      timeZone,
      journal: buildOnDates(buildEntry, testCase.journalDates),
      solitude: buildOnDates(buildSession, testCase.solitudeDates),
      dayProgress: buildList(buildDayProgress, doneTasks.length, (index) => doneTasks[index]),
      activities: [buildActivity()],
      activityLogs: buildOnDates(buildActivityLog, testCase.activityLogDates),
    });

    const today = getToday();
    expect({ today, streak: countStreakDays(getDataset(), today) }).toEqual(testCase.expected);
  });
});

describe('the day of the year', () => {
  test.each(cases.dayOfYear)('$name ($timeZone)', async ({ now, timeZone, expected }) => {
    await launchApp({ now, timeZone });

    const today = getToday();
    expect({ today, dayOfYear: getDayOfYear(today) }).toEqual(expected);
  });
});
