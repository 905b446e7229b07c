import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { CATEGORY_LABELS } from '@/content/labels';
import { groupBy } from '@/domain/arrays';
import { formatDuration, joinMetadata } from '@/domain/text';
import { sumMinutes } from '@/domain/totals';
import { getValueLabel } from '@/domain/values';
import { useActivities } from '@/stores/activities';
import { useValueRecords } from '@/stores/profile';
import { useRecords } from '@/stores/records';

export function ActivityList(): ReactElement {
  const { navigate } = useStackNavigation();
  const activities = useActivities();
  const valueRecords = useValueRecords();
  const logsByActivity = groupBy(useRecords('activityLogs'), (log) => log.activityId);
  return (
    <>
      {activities.length > 0 ? (
        <Spacer />
      ) : (
        <EmptyState
          icon="compass"
          title="No activities yet."
          hint="Add something you would rather be doing, or take one from Suggestions."
        />
      )}
      {activities.map(({ id, name, category, valueLink }) => {
        const logs = logsByActivity.get(id);
        return (
          <ListRow
            key={id}
            title={name}
            detail={joinMetadata(
              CATEGORY_LABELS[category],
              logs && formatDuration(sumMinutes(logs)),
            )}
            tag={getValueLabel(valueRecords, valueLink)}
            onPress={() => navigate('EditActivity', { activityId: id })}
          />
        );
      })}
      <Button label="New activity" icon="plus" onPress={() => navigate('EditActivity', {})} />
    </>
  );
}
