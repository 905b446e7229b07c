import { hasVisibleText } from './fields';
import { type Decision, type UsagePolicy, UsagePolicySchema } from './records/inventory';
import { type FieldErrors, parseInput, throwIfInvalid } from './validation';

export const PRACTICAL_NEED = 'purpose:practical';
export const NO_PURPOSE = 'purpose:none';

/** A value id, `PRACTICAL_NEED` or `NO_PURPOSE`. */
type Purpose = string;

/** A `UsagePolicy` as a form holds it. A null `purpose` is an unanswered question. */
export interface PolicyInput {
  purpose: Purpose | null;
  decision: Decision;
  rule: string;
}

export const UNDECIDED_POLICY: UsagePolicy = {
  decision: 'undecided',
  rule: '',
  valueLink: null,
  practicalNeed: false,
};

export function pickPolicy({ decision, rule, valueLink, practicalNeed }: UsagePolicy): UsagePolicy {
  return { decision, rule, valueLink, practicalNeed };
}

function getPurpose({ decision, valueLink, practicalNeed }: UsagePolicy): Purpose | null {
  if (valueLink) return valueLink;
  if (practicalNeed) return PRACTICAL_NEED;
  return decision === 'undecided' ? null : NO_PURPOSE;
}

export function createPolicyInput(policy: UsagePolicy): PolicyInput {
  return { purpose: getPurpose(policy), decision: policy.decision, rule: policy.rule };
}

/** Only `restrict` keeps its rule. `stageErrors` are thrown together with the common errors. */
export function parsePolicyInput(
  { purpose, decision, rule }: PolicyInput,
  stageErrors: FieldErrors = {},
): UsagePolicy {
  const errors = { ...stageErrors };
  if (decision !== 'undecided' && purpose === null) {
    errors.purpose ??= 'Choose what it serves, even if the answer is nothing.';
  }
  if (decision === 'restrict' && !hasVisibleText(rule)) {
    errors.rule = 'Write a rule: when, where or for how long.';
  }
  throwIfInvalid(errors);

  return parseInput(UsagePolicySchema, {
    decision,
    rule: decision === 'restrict' ? rule : '',
    valueLink: purpose === PRACTICAL_NEED || purpose === NO_PURPOSE ? null : purpose,
    practicalNeed: purpose === PRACTICAL_NEED,
  });
}

/** The guided sort requires a decision. */
export function parseSortInput(input: PolicyInput): UsagePolicy {
  const errors: FieldErrors = {};
  if (input.decision === 'undecided') errors.decision = 'Choose keep, restrict or remove.';
  return parsePolicyInput(input, errors);
}

/** An item stays removed (`remove`), or returns with a rule and a purpose (`restrict`). */
export function parseReintroductionInput(input: PolicyInput): UsagePolicy {
  const purpose = input.purpose ?? NO_PURPOSE;
  const errors: FieldErrors = {};
  if (input.decision !== 'remove' && input.decision !== 'restrict') {
    errors.decision = 'Choose whether it stays removed or comes back.';
  }
  if (input.decision === 'restrict' && purpose === NO_PURPOSE) {
    errors.purpose = 'To bring it back, choose the value or practical need that it serves.';
  }
  return parsePolicyInput({ ...input, purpose }, errors);
}
