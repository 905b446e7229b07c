import { getById } from '@/domain/arrays';
import { parseReintroductionInput, type PolicyInput } from '@/domain/policies';
import type { MissedAnswer } from '@/domain/records/inventory';
import { getItemDecision } from '@/domain/reintroduction';

import { runMutation } from './database';

export interface ReintroductionInput extends PolicyInput {
  programId: string;
  itemId: string;
  missed: MissedAnswer | null;
}

/** Keeps the answer to "Did you miss it?" while the decision itself stays open. */
export function saveMissedAnswer({
  programId,
  itemId,
  missed,
}: ReintroductionInput): Promise<void> {
  return runMutation(async (database) => {
    const { items, itemDecisions } = database.dataset;
    const decision = getItemDecision(itemDecisions, programId, getById(items, itemId));
    if (missed !== decision.missed)
      await database.putRecords('itemDecisions', { ...decision, missed });
  });
}

export function saveReintroduction(input: ReintroductionInput): Promise<void> {
  return runMutation(async (database, now) => {
    const second = parseReintroductionInput(input);
    const item = getById(database.dataset.items, input.itemId);
    const decision = getItemDecision(database.dataset.itemDecisions, input.programId, item);
    await database.putRecords('itemDecisions', { ...decision, missed: input.missed, second });
    await database.putRecords('items', { ...item, ...second, updatedAt: now.timestamp });
  });
}
