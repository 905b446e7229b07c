import type { ReactElement } from 'react';

import { useItemQueue } from '@/app/inventory/useItemQueue';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { TechItem } from '@/domain/records/inventory';
import { groupByOutcome } from '@/domain/reintroduction';
import { useRecords } from '@/stores/records';

import { ReintroduceStep } from './ReintroduceStep';

/** Asks about each removed item in turn, and then summarizes the decisions. */
export function ReintroduceScreen({ navigation, route }: ScreenProps<'Reintroduce'>): ReactElement {
  const { programId } = route.params;
  const records = { items: useRecords('items'), itemDecisions: useRecords('itemDecisions') };
  const { pending, returned, staysRemoved } = groupByOutcome(records, programId);
  const { step, restartQueue } = useItemQueue(pending);

  function renderRow(item: TechItem): ReactElement {
    return (
      <ListRow
        key={item.id}
        title={item.name}
        detail={item.rule}
        onPress={() => restartQueue([item])}
      />
    );
  }

  if (step) return <ReintroduceStep key={step.item.id} programId={programId} {...step} />;
  return (
    <StackPage
      metadata="Reintroduce"
      title="What returns"
      mainAction={<Button variant="filled" label="Done" onPress={navigation.goBack} />}
    >
      {pending.length + returned.length + staysRemoved.length > 0 ? (
        <>
          <Text>
            Tap an item to think again. There is no deadline: this stays open after day 30.
          </Text>
          <Spacer />
        </>
      ) : (
        <EmptyState
          icon="check-circle"
          title="You removed nothing this time."
          hint="So there is nothing to bring back. Read My rules, and keep the ones that helped."
        />
      )}
      <Section title="Back, under a rule">{returned.map(renderRow)}</Section>
      <Section title="Stays removed">{staysRemoved.map(renderRow)}</Section>
      <Section title="Still to decide">{pending.map(renderRow)}</Section>
    </StackPage>
  );
}
