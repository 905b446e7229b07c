import * as v from 'valibot';

import { findById } from './arrays';
import type { Dataset } from './dataset';
import type { Timestamp } from './dates';
import { findByName, findNameConflict } from './names';
import {
  MAX_VALUE_COUNT,
  type Profile,
  ProfileSchema,
  type Value,
  ValueSchema,
} from './records/profile';
import { parseInput, ValidationError } from './validation';

const ValuesInputSchema = v.object({
  values: v.array(ValueSchema),
  intention: ProfileSchema.entries.intention,
});
export type ValuesInput = v.InferOutput<typeof ValuesInputSchema>;

export function createProfile(id: string, createdAt: Timestamp): Profile {
  return {
    id,
    createdAt,
    values: [],
    intention: '',
    appearance: 'system',
    reminderTime: null,
    unlocked: false,
    unlockCheckedAt: null,
  };
}

export function listCurrentValues({
  profile,
  values,
}: Pick<Dataset, 'profile' | 'values'>): Value[] {
  return (profile[0]?.values ?? []).flatMap((id) => findById(values, id) ?? []);
}

export function listPastValues(records: Pick<Dataset, 'profile' | 'values'>): Value[] {
  const currentValues = listCurrentValues(records);
  return records.values.filter((value) => !currentValues.includes(value));
}

/** The name of the value that `valueId` links, marked if it is a past value. */
export function getValueLabel(
  { profile, values }: Pick<Dataset, 'profile' | 'values'>,
  valueId: string | null | undefined,
): string | undefined {
  const value = findById(values, valueId);
  if (!value) return undefined;
  return profile[0]?.values.includes(value.id) ? value.name : `${value.name} (past value)`;
}

/** `Rest: “a slow morning”`, or the name alone when there is no meaning. */
export function describeValue({ name, meaning }: Value): string {
  return meaning === '' ? name : `${name}: “${meaning}”`;
}

export function validateValueCount(valueCount: number): void {
  if (valueCount < 1) throw new ValidationError({ values: 'Choose at least one value.' });
  if (valueCount > MAX_VALUE_COUNT) {
    throw new ValidationError({
      values: `The limit is ${MAX_VALUE_COUNT} values. Let one go first.`,
    });
  }
}

/** Appends `candidate` to `selection`, reusing the value of `knownValues` that has its name. */
export function addToSelection(
  selection: readonly Value[],
  candidate: Value,
  knownValues: readonly Value[],
): Value[] {
  const value = parseInput(ValueSchema, candidate);
  const duplicate = findByName(selection, value.name);
  if (duplicate) throw new ValidationError({ name: `You have already chosen ${duplicate.name}.` });
  validateValueCount(selection.length + 1);
  const unselectedValues = knownValues.filter(({ id }) => !findById(selection, id));
  return [...selection, findByName(unselectedValues, value.name) ?? value];
}

/** Normalizes `input`, and checks that its names stay unique among `storedValues`. */
export function parseValuesInput(input: ValuesInput, storedValues: readonly Value[]): ValuesInput {
  validateValueCount(input.values.length);
  const { values, intention } = parseInput(ValuesInputSchema, input);
  const pastValues = storedValues.filter(({ id }) => !findById(values, id));
  values.forEach((value, index) => {
    const conflict = findNameConflict([...values.slice(0, index), ...pastValues], value);
    if (!conflict) return;
    const message = pastValues.includes(conflict)
      ? `${conflict.name} is one of your past values. Go back and choose it, or use another name.`
      : `You already have a value called ${conflict.name}.`;
    throw new ValidationError({ [`values.${index}.name`]: message });
  });
  return { values, intention };
}
