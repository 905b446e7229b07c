import type { ReactElement } from 'react';

import { StatGrid } from '@/components/ui/StatGrid';
import { filterByDecision } from '@/domain/inventory';
import { useItems } from '@/stores/inventory';

const COUNTED_DECISIONS = [
  { decision: 'keep', label: 'kept' },
  { decision: 'restrict', label: 'restricted' },
  { decision: 'remove', label: 'removed' },
] as const;

export function DecisionCounts(): ReactElement {
  const items = useItems();
  const stats = COUNTED_DECISIONS.map(({ decision, label }) => ({
    label,
    figure: String(filterByDecision(items, decision).length),
  }));
  return <StatGrid stats={stats} />;
}
