import type { ReactElement } from 'react';

import { ItemSection } from '@/app/inventory/ItemSection';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { IntentionCard } from '@/app/values/IntentionCard';
import { Button, IconButton } from '@/components/common/Button';
import { Grid, Spacer } from '@/components/common/layout';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { filterByDecision, hasSortedItem } from '@/domain/inventory';
import { isProgramRunning } from '@/domain/program';
import type { Decision } from '@/domain/records/inventory';
import { useItems } from '@/stores/inventory';
import { useProgram } from '@/stores/program';
import { useRecords } from '@/stores/records';

import { RuleRow } from './RuleRow';

export function RulesScreen({ navigation: { navigate } }: ScreenProps<'Rules'>): ReactElement {
  const items = useItems();
  const hasSlips = useRecords('slips').length > 0;
  const isRunning = isProgramRunning(useProgram());

  function renderRules(decision: Decision): ReactElement[] {
    return filterByDecision(items, decision).map((item) => <RuleRow key={item.id} item={item} />);
  }

  return (
    <StackPage
      metadata={isRunning ? 'In force on days 4–30' : 'Yours to keep or change'}
      title="My rules"
      secondaryAction={
        <IconButton label="Add an item" icon="plus" onPress={() => navigate('EditItem', {})} />
      }
      mainAction={<Button label="Note a slip" onPress={() => navigate('EditSlip', {})} />}
    >
      <IntentionCard />
      <Section title="Removed">{renderRules('remove')}</Section>
      <Section title="Restricted">{renderRules('restrict')}</Section>
      <ItemSection title="Essentials" items={filterByDecision(items, 'keep')} />
      {hasSortedItem(items) ? (
        <Spacer />
      ) : (
        <EmptyState
          icon="list"
          title="No rules yet."
          hint="They come from your inventory: list what you use, then sort it against your values."
        />
      )}
      <Grid columnCount={2}>
        <Button label="Inventory" onPress={() => navigate('Inventory')} />
        {hasSlips && <Button label="Past slips" onPress={() => navigate('Slips')} />}
      </Grid>
    </StackPage>
  );
}
