import type { ReactElement } from 'react';

import { HistoryPage } from '@/app/navigation/HistoryPage';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatDuration } from '@/domain/text';
import { useRecords } from '@/stores/records';

export function SessionsScreen({ navigation }: ScreenProps<'Sessions'>): ReactElement {
  const sessions = useRecords('solitude');
  return (
    <HistoryPage
      title="Past sessions"
      records={sessions}
      emptyState={
        <EmptyState
          icon="clock"
          title="No solitude logged yet."
          hint="Go back and start the timer. Five minutes is a fair beginning."
        />
      }
      getRowTitle={(session) => formatDuration(session.minutes)}
      onOpen={(sessionId) => navigation.navigate('EditSession', { sessionId })}
    />
  );
}
