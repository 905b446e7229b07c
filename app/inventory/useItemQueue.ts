import { useState } from 'react';

import type { TechItem } from '@/domain/records/inventory';

export interface ItemStepProps {
  item: TechItem;
  /** `2 of 5`. */
  position: string;
  onNext(): void;
}

interface ItemQueue {
  /** Undefined once every item has been passed. */
  step: ItemStepProps | undefined;
  restartQueue(items: readonly TechItem[]): void;
}

/** Steps through `initialItems` one at a time. The order is fixed, whatever is saved meanwhile. */
export function useItemQueue(initialItems: readonly TechItem[]): ItemQueue {
  const [{ items, index }, setQueue] = useState({ items: initialItems, index: 0 });
  const item = items[index];
  return {
    step: item && {
      item,
      position: `${index + 1} of ${items.length}`,
      onNext: () => setQueue({ items, index: index + 1 }),
    },
    restartQueue: (nextItems) => setQueue({ items: nextItems, index: 0 }),
  };
}
