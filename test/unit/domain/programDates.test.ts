import { getDayOnDate, getProgramDates } from '@/domain/programDates';
import { getWeekDays } from '@/domain/reviews';

import { buildProgram } from '../support/records';

const TODAY = '2027-03-25';

function buildPausedProgram(...spans) {
  return buildProgram({ pauses: spans.map(([pausedOn, resumedOn]) => ({ pausedOn, resumedOn })) });
}

describe('the dates of week 2', () => {
  test.each([
    ['are seven without a pause', [], '2027-03-08', '2027-03-14'],
    ['move with a pause on day 7', [['2027-03-07', '2027-03-09']], '2027-03-10', '2027-03-16'],
    ['include a pause on day 8', [['2027-03-08', '2027-03-10']], '2027-03-08', '2027-03-16'],
    ['include a pause on day 14', [['2027-03-14', '2027-03-17']], '2027-03-08', '2027-03-17'],
    ['ignore a pause on day 15', [['2027-03-15', '2027-03-20']], '2027-03-08', '2027-03-14'],
    [
      'include two consecutive pauses',
      [
        ['2027-03-13', '2027-03-16'],
        ['2027-03-16', '2027-03-18'],
      ],
      '2027-03-08',
      '2027-03-19',
    ],
  ])('%s', (_description, spans, start, end) => {
    const program = buildPausedProgram(...spans);

    expect(getProgramDates(program, TODAY, getWeekDays(2))).toEqual({ start, end });
  });

  test('include an ongoing pause up to today', () => {
    const program = buildProgram({ state: 'paused', pausedOn: '2027-03-14' });

    expect(getProgramDates(program, TODAY, getWeekDays(2)).end).toBe('2027-03-25');
  });
});

describe('with a pause from 10 to 13 March', () => {
  const program = buildPausedProgram(['2027-03-10', '2027-03-13']);

  test('the whole program ends three days later', () => {
    expect(getProgramDates(program, TODAY)).toEqual({ start: '2027-03-01', end: '2027-04-02' });
  });

  test.each([
    ['2027-02-28', null],
    ['2027-03-01', 1],
    ['2027-03-10', 10],
    ['2027-03-13', 10],
    ['2027-03-14', 11],
    ['2027-04-02', 30],
    ['2027-04-03', null],
  ])('the day on the past date %s was %p', (date, expectedDay) => {
    expect(getDayOnDate(program, date, '2027-05-01')).toBe(expectedDay);
  });
});
