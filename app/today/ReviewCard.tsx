import type { ReactElement } from 'react';

import { useOpenPaidScreen } from '@/app/paywall/useOpenPaidScreen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ActionCard } from '@/components/ui/ActionCard';
import { listDueWeeks } from '@/domain/reviews';
import { useToday } from '@/stores/clock';
import { useProgram } from '@/stores/program';
import { useRecords } from '@/stores/records';
import { useIsUnlocked } from '@/stores/unlock';

export function ReviewCard(): ReactElement | null {
  const openPaidScreen = useOpenPaidScreen();
  const isUnlocked = useIsUnlocked();
  const program = useProgram();
  const [week] = listDueWeeks(program, useRecords('reviews'), useToday());
  if (!program || week === undefined) return null;

  const reviewButton = (
    <Button
      isCompact
      label="Review"
      icon={isUnlocked ? undefined : 'lock'}
      onPress={() => openPaidScreen('Review', { programId: program.id, week })}
    />
  );
  return (
    <ActionCard label="Weekly review" action={reviewButton}>
      <Text>{`Look back on week ${week}.`}</Text>
    </ActionCard>
  );
}
