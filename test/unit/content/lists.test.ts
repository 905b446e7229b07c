import * as v from 'valibot';

import { COMMON_ITEMS, PRESET_VALUE_NAMES, PROMPTS, QUOTES, SUGGESTIONS, TASKS } from '@/content';
import { TOOLS } from '@/domain/content';
import { IdSchema } from '@/domain/fields';
import { STAGE_DAYS } from '@/domain/program';
import { CATEGORIES, OfflineActivitySchema } from '@/domain/records/activities';
import { TechItemSchema } from '@/domain/records/inventory';
import { ValueSchema } from '@/domain/records/profile';

const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const StageSchema = v.picklist(Object.keys(STAGE_DAYS));
const TaskSchema = v.object({
  id: IdSchema,
  dayNumber: v.number(),
  stage: StageSchema,
  title: TextSchema,
  leads: v.pipe(v.array(TextSchema), v.nonEmpty()),
  body: TextSchema,
  shortVersion: TextSchema,
  tools: v.pipe(v.array(v.picklist(TOOLS)), v.nonEmpty()),
});

describe.each([
  ['TASKS', TASKS, 30, TaskSchema],
  ['PROMPTS', PROMPTS, 30, v.object({ id: IdSchema, text: TextSchema, stage: StageSchema })],
  [
    'QUOTES',
    QUOTES,
    60,
    v.object({ id: IdSchema, text: TextSchema, attribution: v.literal('Fallow') }),
  ],
  ['SUGGESTIONS', SUGGESTIONS, 40, v.pick(OfflineActivitySchema, ['id', 'name', 'category'])],
  ['COMMON_ITEMS', COMMON_ITEMS, 30, v.pick(TechItemSchema, ['name', 'kind'])],
  ['PRESET_VALUE_NAMES', PRESET_VALUE_NAMES, 16, ValueSchema.entries.name],
])('%s', (_listName, entries, minimumCount, entrySchema) => {
  test(`has at least ${minimumCount} entries`, () => {
    expect(entries.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('matches its declared type exactly', () => {
    expect(v.parse(v.array(entrySchema), entries)).toEqual(entries);
  });

  test('has no exclamation mark', () => {
    expect(entries.filter((entry) => JSON.stringify(entry).includes('!'))).toEqual([]);
  });
});

test.each([
  ['task ids', TASKS.map(({ id }) => id)],
  ['task titles', TASKS.map(({ title }) => title)],
  ['prompt ids', PROMPTS.map(({ id }) => id)],
  ['prompts', PROMPTS.map(({ text }) => text)],
  ['quote ids', QUOTES.map(({ id }) => id)],
  ['quotes', QUOTES.map(({ text }) => text)],
  ['suggestion ids', SUGGESTIONS.map(({ id }) => id)],
  ['suggestion names', SUGGESTIONS.map(({ name }) => name)],
  ['common item names', COMMON_ITEMS.map(({ name }) => name)],
  ['preset value names', PRESET_VALUE_NAMES],
])('%s are unique', (_description, texts) => {
  expect(texts).toEqual([...new Set(texts)]);
});

test('the suggestions cover every category', () => {
  const categories = SUGGESTIONS.map(({ category }) => category);

  expect(new Set(categories)).toEqual(new Set(CATEGORIES));
});
