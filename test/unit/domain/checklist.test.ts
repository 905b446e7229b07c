import { buildQuietChecklist } from '@/domain/inventory';

import { buildItem } from '../support/records';

test.each([
  ['a removed app', { kind: 'app' }, ['uninstall']],
  ['a removed service', { kind: 'service' }, ['sign_out', 'silence']],
  ['a removed device', { kind: 'device' }, ['put_away']],
  ['a restricted item', { decision: 'restrict' }, ['silence']],
  ['a kept item', { decision: 'keep' }, []],
  ['an undecided item', { decision: 'undecided' }, []],
  ['a deleted item', { archived: true }, []],
])('%s gets only the steps that apply to it', (_description, fields, expectedSteps) => {
  const checklist = buildQuietChecklist([buildItem(fields)]);

  expect(checklist.map(({ step }) => step)).toEqual(expectedSteps);
});

test('the checklist is ordered by step', () => {
  const items = [buildItem({ id: 'tv', kind: 'device' }), buildItem({ kind: 'app' })];

  expect(buildQuietChecklist(items)).toMatchObject([{ step: 'uninstall' }, { step: 'put_away' }]);
});

test('each step of an item is done on its own', () => {
  const item = buildItem({ kind: 'service', doneSteps: ['silence'] });

  expect(buildQuietChecklist([item])).toMatchObject([
    { step: 'sign_out', isDone: false },
    { step: 'silence', isDone: true },
  ]);
});
