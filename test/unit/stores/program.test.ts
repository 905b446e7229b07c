import { getProgramDay } from '@/domain/program';
import { beginProgram, pauseProgram, resetProgram, resumeProgram } from '@/stores/program';
import { getRecords } from '@/stores/records';

import { foregroundApp, getLatestProgram, getToday, launchApp } from '../support/app';
import { buildProgram, NOW, TODAY } from '../support/records';
import { catchFieldErrors } from '../support/validation';

const SCHEDULED_PROGRAM = buildProgram({ state: 'not_started', startDate: '2027-03-12' });
const PAUSED_PROGRAM = buildProgram({ state: 'paused', pausedAt: NOW, pausedOn: TODAY });

describe('beginProgram', () => {
  test.each([
    ['2027-03-09', 'active'],
    ['2027-03-10', 'not_started'],
  ])('on 9 March, a start on %s gives the state %s', async (startDate, state) => {
    await launchApp({ programs: [] });

    await beginProgram(startDate);

    expect(getRecords('programs')).toMatchObject([{ startDate, state }]);
  });

  test('refuses a start in the past', async () => {
    await launchApp({ programs: [] });

    expect(await catchFieldErrors(() => beginProgram('2027-03-08'))).toEqual({
      startDate: 'Choose today or a later day.',
    });
  });

  test('moves the start of a scheduled program instead of adding one', async () => {
    await launchApp({ programs: [SCHEDULED_PROGRAM] });

    await beginProgram('2027-03-20');

    expect(getRecords('programs')).toMatchObject([{ id: 'program', startDate: '2027-03-20' }]);
  });

  test.each([buildProgram(), PAUSED_PROGRAM])('is refused while one is $state', async (program) => {
    await launchApp({ programs: [program] });

    expect(await catchFieldErrors(() => beginProgram(TODAY))).toEqual({
      startDate: 'Your reset has already started.',
    });
  });

  test('begins one program on a double tap', async () => {
    await launchApp({ programs: [] });

    await Promise.allSettled([beginProgram(TODAY), beginProgram(TODAY)]);

    expect(getRecords('programs')).toHaveLength(1);
  });
});

describe('elapsed time', () => {
  test('starts a scheduled program', async () => {
    await launchApp({ programs: [SCHEDULED_PROGRAM] });

    await foregroundApp('2027-03-12T00:00Z');

    expect(getLatestProgram().state).toBe('active');
  });

  test('completes the program on day 31', async () => {
    await launchApp();

    await foregroundApp('2027-03-31T08:00Z');

    expect(getLatestProgram()).toMatchObject({
      state: 'completed',
      completedAt: '2027-03-31T08:00:00.000Z',
    });
  });

  test('keeps a completion when the date moves back', async () => {
    await launchApp({ now: '2027-03-31T01:00Z' });

    await foregroundApp('2027-03-30T20:00-10:00', 'Pacific/Honolulu');

    expect(getLatestProgram().state).toBe('completed');
  });
});

describe('pauseProgram', () => {
  test('stores the instant and the local date', async () => {
    await launchApp({ now: '2027-03-10T07:00+09:00', timeZone: 'Asia/Tokyo' });

    await pauseProgram();

    expect(getLatestProgram()).toMatchObject({
      state: 'paused',
      pausedAt: '2027-03-09T22:00:00.000Z',
      pausedOn: '2027-03-10',
    });
  });

  test('keeps the date of a pause that has already begun', async () => {
    await launchApp({ now: '2027-03-12T12:00Z', programs: [PAUSED_PROGRAM] });

    await pauseProgram();

    expect(getLatestProgram().pausedOn).toBe('2027-03-09');
  });

  test('does not pause a program whose last day has passed unnoticed', async () => {
    const { clock } = await launchApp();
    clock.setTime('2027-03-31T00:00Z');

    await pauseProgram();

    expect(getLatestProgram().state).toBe('completed');
  });
});

describe('resumeProgram', () => {
  test('continues on the day of the pause', async () => {
    await launchApp({ now: '2027-03-12T12:00Z', programs: [PAUSED_PROGRAM] });

    await resumeProgram();

    expect(getProgramDay(getLatestProgram(), getToday())).toBe(9);
  });

  test('records the span of the pause once on a double tap', async () => {
    await launchApp({ now: '2027-03-12T12:00Z', programs: [PAUSED_PROGRAM] });

    await Promise.all([resumeProgram(), resumeProgram()]);

    expect(getLatestProgram().pauses).toEqual([
      { pausedOn: '2027-03-09', resumedOn: '2027-03-12' },
    ]);
  });

  test('records no span for a pause within one date', async () => {
    await launchApp({ programs: [PAUSED_PROGRAM] });

    await resumeProgram();

    expect(getLatestProgram()).toEqual(buildProgram());
  });
});

describe('resetProgram', () => {
  test('removes a program that has not started', async () => {
    await launchApp({ programs: [SCHEDULED_PROGRAM] });

    await resetProgram();

    expect(getLatestProgram()).toBeUndefined();
  });

  test.each([buildProgram(), PAUSED_PROGRAM])(
    'abandons a program that is $state',
    async (program) => {
      await launchApp({ programs: [program] });

      await resetProgram();

      expect(getLatestProgram()).toMatchObject({ state: 'abandoned', pausedOn: null });
    },
  );

  test('leaves a completed program completed', async () => {
    await launchApp({ now: '2027-04-05T12:00Z' });

    await resetProgram();

    expect(getLatestProgram().state).toBe('completed');
  });
});
