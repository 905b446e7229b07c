import { addToSelection } from '@/domain/values';

import { CRAFT, FAMILY } from '../support/records';
import { catchFieldErrors } from '../support/validation';

function buildCandidate(name) {
  return { id: 'new', name, meaning: '' };
}

test('a custom value is appended with a trimmed name', () => {
  expect(addToSelection([FAMILY], buildCandidate(' Stillness '), [])).toEqual([
    FAMILY,
    { id: 'new', name: 'Stillness', meaning: '' },
  ]);
});

test('the name of a past value restores it with its id and meaning', () => {
  const selection = addToSelection([CRAFT], buildCandidate('FAMILY'), [FAMILY, CRAFT]);

  expect(selection).toEqual([CRAFT, FAMILY]);
});

test('the old name of a value that is being renamed gives a new value', () => {
  const renamedValue = { ...FAMILY, name: 'Home' };

  const selection = addToSelection([renamedValue], buildCandidate('Family'), [FAMILY]);

  expect(selection).toMatchObject([{ id: 'family' }, { id: 'new' }]);
});

test('a name that is already selected is refused', async () => {
  const addDuplicate = () => addToSelection([FAMILY], buildCandidate('family'), []);

  expect(await catchFieldErrors(addDuplicate)).toEqual({ name: 'You have already chosen Family.' });
});

test.each([
  ['a fifth value is accepted', ['A', 'B', 'C', 'D'], null],
  [
    'a sixth value is refused with the limit',
    ['A', 'B', 'C', 'D', 'E'],
    { values: 'The limit is 5 values. Let one go first.' },
  ],
])('%s', async (_description, names, expectedErrors) => {
  const addValue = () => addToSelection(names.map(buildCandidate), FAMILY, []);

  expect(await catchFieldErrors(addValue)).toEqual(expectedErrors);
});
