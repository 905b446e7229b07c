import type { Timestamp } from './dates';
import { excludeArchived } from './names';
import { UNDECIDED_POLICY } from './policies';
import {
  type Decision,
  type ItemKind,
  QUIET_STEPS,
  type QuietStep,
  type TechItem,
} from './records/inventory';

/** An item with one of these decisions can have a replacement, a checklist step and slips. */
export const LIMITING_DECISIONS: readonly Decision[] = ['remove', 'restrict'];

const REMOVAL_STEPS: Record<ItemKind, QuietStep[]> = {
  app: ['uninstall'],
  service: ['sign_out', 'silence'],
  device: ['put_away'],
};

export function createItem(
  { id, name, kind }: Pick<TechItem, 'id' | 'name' | 'kind'>,
  updatedAt: Timestamp,
): TechItem {
  return {
    id,
    name,
    kind,
    ...UNDECIDED_POLICY,
    replacement: null,
    doneSteps: [],
    archived: false,
    updatedAt,
  };
}

/** Such an item can be deleted without a confirmation, because one tap adds it again. */
export function hasOnlyName(item: TechItem): boolean {
  return item.decision === 'undecided' && item.rule === '' && item.replacement === null;
}

export function hasSortedItem(items: readonly TechItem[]): boolean {
  return items.some((item) => item.decision !== 'undecided');
}

/** Archived items are excluded. */
export function filterByDecision(items: readonly TechItem[], decision: Decision): TechItem[] {
  return excludeArchived(items).filter((item) => item.decision === decision);
}

export function isSortFinished(items: readonly TechItem[]): boolean {
  return hasSortedItem(items) && filterByDecision(items, 'undecided').length === 0;
}

export function listLimitedItems(items: readonly TechItem[]): TechItem[] {
  return LIMITING_DECISIONS.flatMap((decision) => filterByDecision(items, decision));
}

function listQuietSteps(item: TechItem): QuietStep[] {
  return item.decision === 'remove' ? REMOVAL_STEPS[item.kind] : ['silence'];
}

interface ChecklistEntry {
  step: QuietStep;
  item: TechItem;
  isDone: boolean;
}

/** The day-4 checklist, ordered by step. */
export function buildQuietChecklist(items: readonly TechItem[]): ChecklistEntry[] {
  const limitedItems = listLimitedItems(items);
  return QUIET_STEPS.flatMap((step) =>
    limitedItems
      .filter((item) => listQuietSteps(item).includes(step))
      .map((item) => ({ step, item, isDone: item.doneSteps.includes(step) })),
  );
}

export function isChecklistDone(items: readonly TechItem[]): boolean {
  const entries = buildQuietChecklist(items);
  return entries.length > 0 && entries.every((entry) => entry.isDone);
}
