import { TRIGGER_LABELS } from '@/content/labels';
import { groupBy } from '@/domain/arrays';
import type { Slip } from '@/domain/records/inventory';
import { formatCount, formatNames } from '@/domain/text';

/** `3 slips, set off by tiredness and habit.` The most frequent trigger comes first. */
export function describeSlips(slips: readonly Slip[]): string {
  if (slips.length === 0) return 'No slips noted.';
  const triggers = [...groupBy(slips, (slip) => slip.trigger)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([trigger]) => ({ name: TRIGGER_LABELS[trigger].toLowerCase() }));
  return `${formatCount(slips.length, 'slip')}, set off by ${formatNames(triggers)}.`;
}
