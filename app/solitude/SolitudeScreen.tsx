import type { ReactElement } from 'react';

import { DiscardGuard } from '@/app/forms/DiscardGuard';
import { TimeLogFields } from '@/app/forms/TimeLogFields';
import { useForm } from '@/app/forms/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { createTimeLogInput } from '@/domain/logs';
import { sumMinutesOnDate } from '@/domain/solitude';
import { formatDuration } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import { createId } from '@/stores/services';
import { saveSolitudeSession } from '@/stores/solitude';

import { TimerPanel } from './TimerPanel';

export function SolitudeScreen({ navigation }: ScreenProps<'Solitude'>): ReactElement {
  const today = useToday();
  const minutesToday = sumMinutesOnDate(useRecords('solitude'), today);
  const form = useForm(() => createTimeLogInput({ id: createId(), date: today }));
  const { isClosing, closeScreen } = useCloseScreen();

  // This screen is often left open overnight.
  if (!form.isDirty && form.values.date !== today) form.resetValues();

  function handleSave(): void {
    form.runTask(() => saveSolitudeSession({ ...form.values, source: 'manual' }).then(closeScreen));
  }

  return (
    <StackPage
      metadata={`${formatDuration(minutesToday)} today`}
      title="Solitude"
      error={form.failure}
      mainAction={
        form.isDirty ? (
          <Button variant="filled" label="Save" onPress={handleSave} />
        ) : (
          <Button label="Past sessions" onPress={() => navigation.navigate('Sessions')} />
        )
      }
    >
      <Text>Time with no input from other minds: nothing to read, watch or listen to.</Text>
      <TimerPanel />
      <Card label="Or add time you have already spent">
        <TimeLogFields form={form} />
      </Card>
      <DiscardGuard isDirty={form.isDirty && !isClosing} />
    </StackPage>
  );
}
