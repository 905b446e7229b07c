import type { ReactElement } from 'react';

import { HistoryPage } from '@/app/navigation/HistoryPage';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { getNameById } from '@/domain/names';
import { formatDuration, joinMetadata } from '@/domain/text';
import { useActivityRecords } from '@/stores/activities';

export function ActivityLogsScreen({ navigation }: ScreenProps<'ActivityLogs'>): ReactElement {
  const { activities, activityLogs } = useActivityRecords();
  return (
    <HistoryPage
      title="Activity history"
      records={activityLogs}
      emptyState={
        <EmptyState
          icon="compass"
          title="Nothing logged yet."
          hint="After some time offline, tap Log activity on Today."
        />
      }
      getRowTitle={(log) =>
        joinMetadata(getNameById(activities, log.activityId), formatDuration(log.minutes))
      }
      onOpen={(logId) => navigation.navigate('EditActivityLog', { logId })}
    />
  );
}
