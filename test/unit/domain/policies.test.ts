import {
  createPolicyInput,
  NO_PURPOSE,
  parsePolicyInput,
  parseReintroductionInput,
  parseSortInput,
  PRACTICAL_NEED,
} from '@/domain/policies';

import { defineBuilder } from '../support/records';
import { catchFieldErrors } from '../support/validation';

const buildInput = defineBuilder({ purpose: 'family', decision: 'restrict', rule: 'After dinner' });

describe('parsePolicyInput', () => {
  test.each([
    ['family', { valueLink: 'family', practicalNeed: false }],
    [PRACTICAL_NEED, { valueLink: null, practicalNeed: true }],
    [NO_PURPOSE, { valueLink: null, practicalNeed: false }],
  ])('stores the purpose %s as %j', (purpose, expectedFields) => {
    expect(parsePolicyInput(buildInput({ purpose }))).toMatchObject(expectedFields);
  });

  test.each(['family', PRACTICAL_NEED, NO_PURPOSE])(
    'is reversed by createPolicyInput for the purpose %s',
    (purpose) => {
      const input = buildInput({ purpose });

      expect(createPolicyInput(parsePolicyInput(input))).toEqual(input);
    },
  );

  test.each(['keep', 'remove'])('drops the rule for the decision %s', (decision) => {
    expect(parsePolicyInput(buildInput({ decision })).rule).toBe('');
  });
});

describe('parseSortInput', () => {
  test.each([
    [{ decision: 'undecided' }, { decision: 'Choose keep, restrict or remove.' }],
    [{ purpose: null }, { purpose: 'Choose what it serves, even if the answer is nothing.' }],
    [{ rule: ' ' }, { rule: 'Write a rule: when, where or for how long.' }],
  ])('refuses %j', async (fields, expectedErrors) => {
    const input = buildInput(fields);

    expect(await catchFieldErrors(() => parseSortInput(input))).toEqual(expectedErrors);
  });

  test('lets the participant keep an item that serves nothing', () => {
    const input = buildInput({ decision: 'keep', purpose: NO_PURPOSE });

    expect(parseSortInput(input).decision).toBe('keep');
  });
});

describe('parseReintroductionInput', () => {
  test.each([
    [{ decision: 'keep' }, { decision: 'Choose whether it stays removed or comes back.' }],
    [{ rule: '' }, { rule: 'Write a rule: when, where or for how long.' }],
    [
      { purpose: NO_PURPOSE },
      { purpose: 'To bring it back, choose the value or practical need that it serves.' },
    ],
  ])('refuses a return with %j', async (fields, expectedErrors) => {
    const input = buildInput(fields);

    expect(await catchFieldErrors(() => parseReintroductionInput(input))).toEqual(expectedErrors);
  });
});
