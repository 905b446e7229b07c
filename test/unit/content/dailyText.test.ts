import { PROMPTS, QUOTES } from '@/content';
import { listIntegers } from '@/domain/arrays';
import { selectPrompt, selectQuote } from '@/domain/content';

import { TODAY } from '../support/records';

test('each program day has a prompt of its own, in order', () => {
  const prompts = listIntegers(1, 30).map((dayNumber) => selectPrompt(PROMPTS, dayNumber, TODAY));

  expect(prompts).toEqual(PROMPTS);
});

test('every quote fits the 80 characters of a lock screen', () => {
  expect(QUOTES.filter(({ text }) => text.length > 80)).toEqual([]);
});

test.each([
  ['2027-01-01', 1],
  ['2027-02-28', 59],
  ['2027-03-01', 0],
  ['2028-03-01', 1],
  ['2028-12-31', 6],
])('of 60 quotes, %s shows the one at index %i', (date, expectedIndex) => {
  expect(selectQuote(QUOTES.slice(0, 60), date)).toBe(QUOTES[expectedIndex]);
});
