import { personalizeLead } from '@/domain/personalization';

import { buildDataset } from '../support/datasets';
import {
  buildActivity,
  buildActivityLog,
  buildItem,
  buildProfile,
  PROGRAM_DATES,
} from '../support/records';

const FALLBACK = 'A lead for anyone.';

function fillTemplate(template, records, dayNumber = 2) {
  const task = { id: 'task', dayNumber, leads: [template, FALLBACK] };
  return personalizeLead(task, buildDataset(records), PROGRAM_DATES);
}

test('a lead about one value reports its name', () => {
  expect(fillTemplate('{value} means “{meaning}”.')).toEqual({
    text: 'Family means “Dinner together”.',
    valueName: 'Family',
  });
});

test('the next day takes the next value', () => {
  expect(fillTemplate('{value}', {}, 3).text).toBe('Craft');
});

test.each([
  ['an empty intention', '{intention}', {}],
  ['an empty inventory', '{removedItems}', {}],
  ['a deleted item', '{removedItem}', { items: [buildItem({ archived: true })] }],
  ['no logged time', '{neglectedValue}', {}],
  [
    'a tie between values',
    '{neglectedValue}',
    { activities: [buildActivity({ valueLink: null })], activityLogs: [buildActivityLog()] },
  ],
])('with %s, a lead that uses %s is skipped', (_description, template, records) => {
  expect(fillTemplate(template, records).text).toBe(FALLBACK);
});

test.each(['{value}', '$&', "$' and $$5"])('the participant’s text %p stays text', (intention) => {
  const lead = fillTemplate('You wrote {intention} once.', {
    profile: [buildProfile({ intention })],
  });

  expect(lead.text).toBe(`You wrote ${intention} once.`);
});

test('a quoted sentence does not get a second full stop', () => {
  const profile = [buildProfile({ intention: 'Be here.' })];

  expect(fillTemplate('“{intention}”.', { profile }).text).toBe('“Be here”.');
});

test.each([
  [['A', 'B', 'C', 'D'], 'A, B, C and D'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
])('the removed items %j read %p', (names, expectedText) => {
  const items = names.map((name) => buildItem({ id: name, name }));

  expect(fillTemplate('{removedItems}', { items }).text).toBe(expectedText);
});

test('the neglected value is the one with the fewest minutes', () => {
  const lead = fillTemplate('{neglectedValue}', {
    activities: [buildActivity({ valueLink: 'family' })],
    activityLogs: [buildActivityLog()],
  });

  expect(lead).toEqual({ text: 'Craft', valueName: 'Craft' });
});
