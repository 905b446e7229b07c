import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { ValueSummary } from '@/app/values/ValueSummary';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/ui/Card';
import { useCurrentValues } from '@/stores/profile';

import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { ProgramSection } from './ProgramSection';
import { PurchaseSection } from './PurchaseSection';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const values = useCurrentValues();
  return (
    <StackPage metadata="Fallow" title="Settings">
      <Card label="Your values">
        <ValueSummary values={values} />
        <Button label="Edit values" onPress={() => navigation.navigate('EditValues')} />
      </Card>
      <AppearanceSection />
      <ReminderSection />
      <ProgramSection />
      <PurchaseSection />
      <DataSection />
    </StackPage>
  );
}
