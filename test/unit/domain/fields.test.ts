import * as v from 'valibot';

import { hasVisibleText, MinutesSchema, parseMinutes } from '@/domain/fields';
import { ActivityLogSchema, OfflineActivitySchema } from '@/domain/records/activities';
import { SlipSchema, TechItemSchema } from '@/domain/records/inventory';
import { JournalEntrySchema } from '@/domain/records/journal';
import { ProfileSchema, ValueSchema } from '@/domain/records/profile';
import { WeeklyReviewSchema } from '@/domain/records/review';
import { SolitudeSessionSchema } from '@/domain/records/solitude';

describe.each([
  ['an intention', 280, ProfileSchema.entries.intention],
  ['the name of a value', 40, ValueSchema.entries.name],
  ['the name of an item', 60, TechItemSchema.entries.name],
  ['the name of an activity', 60, OfflineActivitySchema.entries.name],
  ['a rule', 140, TechItemSchema.entries.rule],
  ['the note of a slip', 280, SlipSchema.entries.note],
  ['the note of a solitude session', 280, SolitudeSessionSchema.entries.note],
  ['the note of an activity log', 280, ActivityLogSchema.entries.note],
  ['a review answer', 1000, WeeklyReviewSchema.entries.answers.items[0]],
  ['a journal entry', 5000, JournalEntrySchema.entries.text],
])('%s', (_description, limit, schema) => {
  test(`accepts ${limit} code points, even if each takes two UTF-16 units`, () => {
    expect(v.parse(schema, '🌱'.repeat(limit))).toBe('🌱'.repeat(limit));
  });

  test('refuses one more', () => {
    expect(v.is(schema, 'a'.repeat(limit + 1))).toBe(false);
  });
});

test('the message for long text gives the limit and the count', () => {
  expect(() => v.parse(JournalEntrySchema.entries.text, '🌱'.repeat(5001))).toThrow(
    'Shorten this to 5,000 characters. It has 5,001.',
  );
});

describe('hasVisibleText', () => {
  test.each([
    ['empty text', ''],
    ['spaces and line breaks', ' \t\r\n'],
    ['no-break and ideographic spaces', '\u00A0\u3000'],
    ['zero-width characters', '\u200B\u200F\uFEFF'],
  ])('is false for %s', (_description, text) => {
    expect(hasVisibleText(text)).toBe(false);
  });

  test.each(['.', ' 0 ', '静', '👨‍👩‍👧'])('is true for %p', (text) => {
    expect(hasVisibleText(text)).toBe(true);
  });
});

describe('minutes as typed', () => {
  test.each([
    ['1', 1],
    ['720', 720],
    [' 30 ', 30],
    ['030', 30],
    ['３０', 30],
    ['٣٠', 30],
    ['۳۰', 30],
  ])('%p is %i', (text, expectedMinutes) => {
    expect(v.parse(MinutesSchema, parseMinutes(text))).toBe(expectedMinutes);
  });

  test.each(['', '0', '721', '1.5', '1,5', '-5', '1e2', '0x10', '3 0', '30 min'])(
    '%p is refused with the rule',
    (text) => {
      expect(() => v.parse(MinutesSchema, parseMinutes(text))).toThrow(
        'Minutes must be a whole number from 1 to 720.',
      );
    },
  );
});
