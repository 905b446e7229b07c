import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ActionCard } from '@/components/ui/ActionCard';
import { hasSortedItem } from '@/domain/inventory';
import { hasReachedStage } from '@/domain/program';
import { useToday } from '@/stores/clock';
import { useItems } from '@/stores/inventory';
import { useProgram } from '@/stores/program';

/** Leads back to the inventory when the Quiet stage has begun with nothing sorted. */
export function InventoryCard(): ReactElement | null {
  const { navigate } = useStackNavigation();
  const hasQuietBegun = hasReachedStage(useProgram(), 'quiet', useToday());
  const items = useItems();
  if (!hasQuietBegun || hasSortedItem(items)) return null;
  return (
    <ActionCard
      label="Nothing sorted yet"
      action={<Button isCompact label="Inventory" onPress={() => navigate('Inventory')} />}
    >
      <Text>Three items are enough to make a start.</Text>
    </ActionCard>
  );
}
