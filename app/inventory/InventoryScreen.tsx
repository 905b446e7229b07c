import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button, IconButton } from '@/components/common/Button';
import { Grid, Spacer } from '@/components/common/layout';
import { createOptions, RadioGroup } from '@/components/common/RadioGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { DECISION_LABELS } from '@/content/labels';
import { filterByDecision, listLimitedItems } from '@/domain/inventory';
import type { Decision } from '@/domain/records/inventory';
import { formatCount } from '@/domain/text';
import { useItems } from '@/stores/inventory';

import { ItemSection } from './ItemSection';

type Filter = 'all' | 'essentials';

const FILTER_OPTIONS = createOptions<Filter>({ all: 'All', essentials: 'Essentials' });
const FILTERS: Record<Filter, { decisions: Decision[]; emptyTitle: string; emptyHint: string }> = {
  all: {
    decisions: ['undecided', 'remove', 'restrict', 'keep'],
    emptyTitle: 'Your list is empty.',
    emptyHint: 'Add the devices, apps and services you use in an ordinary week.',
  },
  essentials: {
    decisions: ['keep'],
    emptyTitle: 'No essentials yet.',
    emptyHint: 'Anything you sort as Keep appears here.',
  },
};

export function InventoryScreen({
  navigation: { navigate },
}: ScreenProps<'Inventory'>): ReactElement {
  const items = useItems();
  const [filter, setFilter] = useState<Filter>('all');
  const { decisions, emptyTitle, emptyHint } = FILTERS[filter];
  const unsortedCount = filterByDecision(items, 'undecided').length;
  const addButtonProps = { label: 'Add items', onPress: () => navigate('ListItems') };
  const sortButtonProps = {
    label: `Sort ${formatCount(unsortedCount, 'item')}`,
    onPress: () => navigate('SortItems'),
  };

  return (
    <StackPage
      metadata={formatCount(items.length, 'item')}
      title="Inventory"
      mainAction={
        <Button variant="filled" {...(unsortedCount > 0 ? sortButtonProps : addButtonProps)} />
      }
      secondaryAction={unsortedCount > 0 && <IconButton icon="plus" {...addButtonProps} />}
    >
      <RadioGroup
        label="Show"
        options={FILTER_OPTIONS}
        columnCount={2}
        value={filter}
        onChange={setFilter}
      />
      {decisions.map((decision) => (
        <ItemSection
          key={decision}
          title={DECISION_LABELS[decision]}
          items={filterByDecision(items, decision)}
        />
      ))}
      {items.some((item) => decisions.includes(item.decision)) ? (
        <Spacer />
      ) : (
        <EmptyState icon="smartphone" title={emptyTitle} hint={emptyHint} />
      )}
      {listLimitedItems(items).length > 0 && (
        <Grid columnCount={2}>
          <Button label="Replacements" onPress={() => navigate('Replacements')} />
          <Button label="Checklist" onPress={() => navigate('Checklist')} />
        </Grid>
      )}
    </StackPage>
  );
}
