import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** The empty state of the screens that need a removed or restricted item. */
export function NoLimitedItemsPage({ title }: { title: string }): ReactElement {
  const { navigate } = useStackNavigation();
  return (
    <StackPage
      metadata="Inventory"
      title={title}
      mainAction={
        <Button variant="filled" label="Inventory" onPress={() => navigate('Inventory')} />
      }
    >
      <EmptyState
        icon="smartphone"
        title="Nothing is removed or restricted."
        hint="List and sort what you use, then come back here."
      />
    </StackPage>
  );
}
