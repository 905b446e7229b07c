import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ActionCard } from '@/components/ui/ActionCard';
import { sumMinutesOnDate } from '@/domain/solitude';
import { formatDuration, joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';

export function SolitudeCard(): ReactElement {
  const { navigate } = useStackNavigation();
  const minutes = sumMinutesOnDate(useRecords('solitude'), useToday());
  const hasTimer = useRecords('timer').length > 0;

  const timerButton = (
    <Button
      isCompact
      label="Timer"
      icon={hasTimer ? 'clock' : 'play'}
      onPress={() => navigate('Solitude')}
    />
  );
  return (
    <ActionCard label={joinMetadata('Solitude today', hasTimer && 'timer on')} action={timerButton}>
      <Text size="heading" isStrong>
        {formatDuration(minutes)}
      </Text>
    </ActionCard>
  );
}
