import { findById, getById } from '@/domain/arrays';
import { isLinked } from '@/domain/integrity';
import { createItem } from '@/domain/inventory';
import { excludeArchived, resolveNameConflict } from '@/domain/names';
import { parsePolicyInput, parseSortInput, type PolicyInput } from '@/domain/policies';
import {
  type ItemKind,
  type QuietStep,
  ReplacementSchema,
  type TechItem,
  TechItemSchema,
} from '@/domain/records/inventory';
import { parseInput } from '@/domain/validation';

import { writeValueLink } from './activities';
import { runMutation } from './database';
import { useRecords } from './records';
import { createId } from './services';

export type ItemInput = Pick<TechItem, 'id' | 'name' | 'kind'> & PolicyInput;

export interface ReplacementInput {
  moment: string;
  activityId: string | null;
  /** Stored on the activity. */
  valueLink: string | null;
}

export function useItems(): TechItem[] {
  return excludeArchived(useRecords('items'));
}

export function saveItem(input: ItemInput): Promise<void> {
  return runMutation(async (database, now) => {
    const { items } = database.dataset;
    const item = parseInput(TechItemSchema, {
      ...(findById(items, input.id) ?? createItem(input, now.timestamp)),
      ...parsePolicyInput(input),
      name: input.name,
      kind: input.kind,
      archived: false,
      updatedAt: now.timestamp,
    });
    await database.putRecords('items', resolveNameConflict(items, item));
  });
}

export function addItem({ name, kind }: Pick<TechItem, 'name' | 'kind'>): Promise<void> {
  return saveItem({ id: createId(), name, kind, purpose: null, decision: 'undecided', rule: '' });
}

function updateItem(id: string, getChanges: (item: TechItem) => Partial<TechItem>): Promise<void> {
  return runMutation(async (database, now) => {
    const item = getById(database.dataset.items, id);
    await database.putRecords('items', { ...item, ...getChanges(item), updatedAt: now.timestamp });
  });
}

export function sortItem(id: string, input: PolicyInput & { kind?: ItemKind }): Promise<void> {
  return updateItem(id, (item) => ({ ...parseSortInput(input), kind: input.kind ?? item.kind }));
}

export function setQuietStepDone(id: string, step: QuietStep, isDone: boolean): Promise<void> {
  return updateItem(id, ({ doneSteps }) => {
    const otherSteps = doneSteps.filter((doneStep) => doneStep !== step);
    return { doneSteps: isDone ? [...otherSteps, step] : otherSteps };
  });
}

export function saveReplacement(itemId: string, input: ReplacementInput): Promise<void> {
  return runMutation(async (database, now) => {
    const replacement = parseInput(ReplacementSchema, input);
    const item = getById(database.dataset.items, itemId);
    await writeValueLink(database, replacement.activityId, input.valueLink);
    await database.putRecords('items', { ...item, replacement, updatedAt: now.timestamp });
  });
}

export function clearReplacement(itemId: string): Promise<void> {
  return updateItem(itemId, () => ({ replacement: null }));
}

/** An item that slips or past decisions link is reduced to its name and archived instead. */
export function deleteItem(id: string): Promise<void> {
  return runMutation(async (database, now) => {
    if (isLinked(database.dataset, 'items', id)) {
      const blankItem = createItem(getById(database.dataset.items, id), now.timestamp);
      await database.putRecords('items', { ...blankItem, archived: true });
    } else {
      await database.removeRecord('items', id);
    }
  });
}
