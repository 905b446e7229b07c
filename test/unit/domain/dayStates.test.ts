import { listProgramDays } from '@/domain/progress';

import { buildDayProgress, buildProgram, TODAY } from '../support/records';

/** By default, on day 9 of an unlocked program. */
function getDay(dayNumber, context) {
  const defaults = { program: buildProgram(), dayProgress: [], isUnlocked: true, today: TODAY };
  return listProgramDays({ ...defaults, ...context })[dayNumber - 1];
}

test.each([
  [8, 'missed'],
  [9, 'available'],
  [10, 'locked'],
])('on day 9, day %i is %s', (dayNumber, state) => {
  expect(getDay(dayNumber)).toEqual({ dayNumber, state, requiresUnlock: false });
});

test.each([
  ['that was caught up', 'done', {}],
  ['that was unmarked', 'missed', { done: false }],
  ['that was done in an earlier program', 'missed', { programId: 'earlier' }],
])('a past day %s is %s', (_description, expectedState, fields) => {
  expect(getDay(1, { dayProgress: [buildDayProgress(fields)] }).state).toBe(expectedState);
});

test('the day of a pause stays available', () => {
  const program = buildProgram({ state: 'paused', pausedOn: '2027-03-05' });

  expect(getDay(5, { program }).state).toBe('available');
});

test('day 30 is missed once the program is completed', () => {
  expect(getDay(30, { today: '2027-03-31' }).state).toBe('missed');
});

test.each([
  ['without a program', undefined],
  ['before the start', buildProgram({ state: 'not_started', startDate: '2027-03-10' })],
  ['after a reset', buildProgram({ state: 'abandoned' })],
])('day 1 is locked %s', (_description, program) => {
  expect(getDay(1, { program }).state).toBe('locked');
});

describe('without the unlock', () => {
  test('day 7 is free', () => {
    expect(getDay(7, { isUnlocked: false }).requiresUnlock).toBe(false);
  });

  test.each([8, 9, 30])('day %i requires it, whatever its date', (dayNumber) => {
    const day = getDay(dayNumber, { isUnlocked: false });

    expect(day).toMatchObject({ state: 'locked', requiresUnlock: true });
  });

  test('day 8 requires it before any program exists', () => {
    expect(getDay(8, { isUnlocked: false, program: undefined }).requiresUnlock).toBe(true);
  });

  test('a day that was done before a refund stays done', () => {
    const dayProgress = [buildDayProgress({ dayNumber: 8 })];

    expect(getDay(8, { isUnlocked: false, dayProgress }).state).toBe('done');
  });
});
