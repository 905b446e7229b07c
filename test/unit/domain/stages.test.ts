import { getStage, hasReachedStage } from '@/domain/program';

import { buildProgram } from '../support/records';

test.each([
  [3, 'inventory'],
  [4, 'quiet'],
  [27, 'quiet'],
  [28, 'reintroduce'],
])('day %i is in the stage %s', (dayNumber, expectedStage) => {
  expect(getStage(dayNumber)).toBe(expectedStage);
});

test.each([
  ['is closed on day 27', '2027-03-27', false],
  ['opens on day 28', '2027-03-28', true],
  ['stays open after day 30', '2027-06-01', true],
])('Reintroduce %s', (_description, today, isExpectedOpen) => {
  expect(hasReachedStage(buildProgram(), 'reintroduce', today)).toBe(isExpectedOpen);
});
