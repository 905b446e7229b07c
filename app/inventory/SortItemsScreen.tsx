import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Illustration } from '@/components/art/Illustration';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { EmptyState } from '@/components/ui/EmptyState';
import { filterByDecision, isSortFinished } from '@/domain/inventory';
import { formatCount } from '@/domain/text';
import { useItems } from '@/stores/inventory';

import { DecisionCounts } from './DecisionCounts';
import { SortItemStep } from './SortItemStep';
import { useItemQueue } from './useItemQueue';

export function SortItemsScreen({ navigation }: ScreenProps<'SortItems'>): ReactElement {
  const items = useItems();
  const unsortedItems = filterByDecision(items, 'undecided');
  const { step, restartQueue } = useItemQueue(unsortedItems);
  const isSorted = isSortFinished(items);

  if (step) return <SortItemStep key={step.item.id} {...step} />;

  if (items.length === 0) {
    return (
      <StackPage
        metadata="Inventory"
        title="Sort your list"
        mainAction={
          <Button
            variant="filled"
            label="Add items"
            onPress={() => navigation.navigate('ListItems')}
          />
        }
      >
        <EmptyState
          icon="smartphone"
          title="Nothing to sort yet."
          hint="List a few things you use. It takes about a minute."
        />
      </StackPage>
    );
  }
  return (
    <StackPage
      metadata="Inventory"
      title={
        isSorted ? 'Everything is sorted' : `${formatCount(unsortedItems.length, 'item')} to sort`
      }
      mainAction={
        isSorted ? (
          <Button variant="filled" label="Done" onPress={navigation.goBack} />
        ) : (
          <Button variant="filled" label="Sort now" onPress={() => restartQueue(unsortedItems)} />
        )
      }
    >
      <Text>You can change any decision in your inventory, all month.</Text>
      <Illustration name="values" />
      <DecisionCounts />
    </StackPage>
  );
}
