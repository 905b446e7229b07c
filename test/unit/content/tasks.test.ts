import { TASKS } from '@/content';
import { personalizeLead } from '@/domain/personalization';
import { getStage } from '@/domain/program';

import { buildCompleteDataset, buildDataset } from '../support/datasets';
import { buildItem, buildProfile, FAMILY, PROGRAM_DATES, REPLACEMENT } from '../support/records';

const PLACEHOLDER_PATTERN = /[{}]/;

/** Has something for every placeholder, on any day. */
const DETAILED_DATASET = buildCompleteDataset({
  values: [FAMILY, { id: 'craft', name: 'Craft', meaning: 'Making things' }],
  items: [
    buildItem({ replacement: REPLACEMENT }),
    buildItem({ id: 'email', name: 'Email', decision: 'restrict', rule: 'Twice a day' }),
  ],
});

function buildDatasetWithValue(value) {
  return buildDataset({ profile: [buildProfile({ values: [value.id] })], values: [value] });
}

const SPARSE_DATASETS = [
  ['an empty inventory', buildDataset()],
  ['one value', buildDatasetWithValue(FAMILY)],
  ['a custom value', buildDatasetWithValue({ id: 'custom', name: 'My garden', meaning: '' })],
];

const LEADS = TASKS.flatMap((task) => task.leads.map((lead, index) => ({ task, lead, index })));

test('there is one task for each day, in order and in the stage of that day', () => {
  const expectedTasks = Array.from({ length: 30 }, (_, index) => ({
    dayNumber: index + 1,
    stage: getStage(index + 1),
  }));

  expect(TASKS).toMatchObject(expectedTasks);
});

test('at least 15 tasks speak of the participant’s own records', () => {
  const personalTasks = TASKS.filter(({ leads }) => PLACEHOLDER_PATTERN.test(leads[0]));

  expect(personalTasks.length).toBeGreaterThanOrEqual(15);
});

test('the last lead of every task needs no record', () => {
  const lastLeads = TASKS.map(({ leads }) => leads.at(-1));

  expect(lastLeads).not.toContainEqual(expect.stringMatching(PLACEHOLDER_PATTERN));
});

test.each(SPARSE_DATASETS)('every task has a complete lead with %s', (_description, dataset) => {
  const texts = TASKS.map((task) => personalizeLead(task, dataset, PROGRAM_DATES).text);

  expect(texts).not.toContainEqual(expect.stringMatching(/[{}]|undefined|“”| {2}/));
});

describe.each(LEADS)('lead $index of $task.id', ({ task, lead }) => {
  test('uses only placeholders that records can fill', () => {
    const { text } = personalizeLead({ ...task, leads: [lead] }, DETAILED_DATASET, PROGRAM_DATES);

    expect(text).not.toMatch(PLACEHOLDER_PATTERN);
  });

  test('has 50 to 110 words together with the body', () => {
    const wordCount = `${lead} ${task.body}`.split(/\s+/).length;

    expect(wordCount).toBeGreaterThanOrEqual(50);
    expect(wordCount).toBeLessThanOrEqual(110);
  });
});
