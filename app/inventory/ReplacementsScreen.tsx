import type { ReactElement } from 'react';

import { type ScreenProps, useStackNavigation } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/ui/ListRow';
import { listLimitedItems } from '@/domain/inventory';
import type { TechItem } from '@/domain/records/inventory';
import { useItems } from '@/stores/inventory';

import { NoLimitedItemsPage } from './NoLimitedItemsPage';
import { useReplacement } from './useReplacement';

const TITLE = 'What takes its place?';

function ReplacementRow({ item }: { item: TechItem }): ReactElement {
  const { navigate } = useStackNavigation();
  const replacement = useReplacement(item);
  return (
    <ListRow
      title={item.name}
      detail={replacement?.description ?? 'Choose a replacement'}
      tag={replacement?.valueLabel}
      onPress={() => navigate('EditReplacement', { itemId: item.id })}
    />
  );
}

export function ReplacementsScreen({ navigation }: ScreenProps<'Replacements'>): ReactElement {
  const items = listLimitedItems(useItems());
  if (items.length === 0) return <NoLimitedItemsPage title={TITLE} />;

  const plannedCount = items.filter((item) => item.replacement).length;
  return (
    <StackPage
      metadata={`Replacements | ${plannedCount} of ${items.length} planned`}
      title={TITLE}
      mainAction={<Button variant="filled" label="Done" onPress={navigation.goBack} />}
    >
      <Text>Start with the ones you will miss most. Not every item needs a plan.</Text>
      <Spacer />
      {items.map((item) => (
        <ReplacementRow key={item.id} item={item} />
      ))}
    </StackPage>
  );
}
