import { findPromisedChange, listDueWeeks } from '@/domain/reviews';

import { buildProgram, buildReview } from '../support/records';

describe('listDueWeeks', () => {
  const DAY_15 = '2027-03-15';

  test.each([
    ['2027-03-06', []],
    ['2027-03-07', [1]],
    ['2027-03-13', [1]],
    ['2027-03-14', [1, 2]],
    ['2027-03-28', [1, 2, 3, 4]],
    ['2027-06-01', [1, 2, 3, 4]],
  ])('with no review done by %s is %j', (today, expectedWeeks) => {
    expect(listDueWeeks(buildProgram(), [], today)).toEqual(expectedWeeks);
  });

  test('omits a week whose review is done', () => {
    expect(listDueWeeks(buildProgram(), [buildReview()], DAY_15)).toEqual([2]);
  });

  test('ignores the reviews of an earlier program', () => {
    expect(listDueWeeks(buildProgram({ id: 'second' }), [buildReview()], DAY_15)).toEqual([1, 2]);
  });

  test.each([
    ['without a program', undefined],
    ['after a reset', buildProgram({ state: 'abandoned' })],
    ['during a pause on day 6', buildProgram({ state: 'paused', pausedOn: '2027-03-06' })],
  ])('is empty %s', (_description, program) => {
    expect(listDueWeeks(program, [], DAY_15)).toEqual([]);
  });
});

describe('findPromisedChange', () => {
  test('is the third answer of the previous week', () => {
    expect(findPromisedChange([buildReview()], 'program', 2)).toBe('No phone in bed');
  });

  test('is undefined when the previous review was skipped', () => {
    expect(findPromisedChange([buildReview()], 'program', 3)).toBeUndefined();
  });
});
