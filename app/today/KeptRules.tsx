import type { ReactElement } from 'react';

import { ItemSection } from '@/app/inventory/ItemSection';
import { useOpenPaidScreen } from '@/app/paywall/useOpenPaidScreen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ActionCard } from '@/components/ui/ActionCard';
import { Card } from '@/components/ui/Card';
import { filterByDecision } from '@/domain/inventory';
import { groupByOutcome } from '@/domain/reintroduction';
import { formatNames } from '@/domain/text';
import { useRecords } from '@/stores/records';
import { useIsUnlocked } from '@/stores/unlock';

export function KeptRules({ programId }: { programId: string }): ReactElement {
  const openPaidScreen = useOpenPaidScreen();
  const isUnlocked = useIsUnlocked();
  const items = useRecords('items');
  const itemDecisions = useRecords('itemDecisions');
  const { pending, staysRemoved } = groupByOutcome({ items, itemDecisions }, programId);

  const decideButton = (
    <Button
      isCompact
      label="Decide"
      icon={isUnlocked ? undefined : 'lock'}
      onPress={() => openPaidScreen('Reintroduce', { programId })}
    />
  );
  return (
    <>
      <ItemSection title="Under a rule" items={filterByDecision(items, 'restrict')} />
      {staysRemoved.length > 0 && (
        <Card label="Stays removed">
          <Text>{formatNames(staysRemoved)}</Text>
        </Card>
      )}
      {pending.length > 0 && (
        <ActionCard label="Removed | still to decide" action={decideButton}>
          <Text>{formatNames(pending)}</Text>
        </ActionCard>
      )}
    </>
  );
}
