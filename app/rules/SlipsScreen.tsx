import type { ReactElement } from 'react';

import { HistoryPage } from '@/app/navigation/HistoryPage';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { TRIGGER_LABELS } from '@/content/labels';
import { getNameById } from '@/domain/names';
import { joinMetadata } from '@/domain/text';
import { useRecords } from '@/stores/records';

export function SlipsScreen({ navigation }: ScreenProps<'Slips'>): ReactElement {
  const slips = useRecords('slips');
  const items = useRecords('items');
  return (
    <HistoryPage
      title="Past slips"
      records={slips}
      emptyState={
        <EmptyState
          icon="feather"
          title="No slips noted."
          hint="If one happens, note it from My rules."
        />
      }
      getRowTitle={(slip) =>
        joinMetadata(getNameById(items, slip.itemId), TRIGGER_LABELS[slip.trigger])
      }
      onOpen={(slipId) => navigation.navigate('EditSlip', { slipId })}
    />
  );
}
