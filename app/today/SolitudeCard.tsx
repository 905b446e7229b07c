import { type ReactElement, useMemo } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useTimerClock } from '@/app/solitude/useTimerClock';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ActionCard } from '@/components/ui/ActionCard';
import { hasTimerStopped, sumMinutesOnDate } from '@/domain/solitude';
import { formatDuration, joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';

export function SolitudeCard(): ReactElement {
  const { navigate } = useStackNavigation();
  const sessions = useRecords('solitude');
  const today = useToday();
  // A running timer re-renders this card every second.
  const minutes = useMemo(() => sumMinutesOnDate(sessions, today), [sessions, today]);
  const [timer] = useRecords('timer');
  const now = useTimerClock(timer);
  const timerStatus = timer && (hasTimerStopped(timer, now) ? 'timer to confirm' : 'timer on');

  const timerButton = (
    <Button
      isCompact
      label="Timer"
      icon={timer ? 'clock' : 'play'}
      onPress={() => navigate('Solitude')}
    />
  );
  return (
    <ActionCard label={joinMetadata('Solitude today', timerStatus)} action={timerButton}>
      <Text size="heading" isStrong>
        {formatDuration(minutes)}
      </Text>
    </ActionCard>
  );
}
