import type { ReactElement } from 'react';

import { DiscardGuard } from '@/app/forms/DiscardGuard';
import type { ScreenProps } from '@/app/navigation/routes';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';

import { useValuesForm, ValuesEditor } from './ValuesEditor';

export function EditValuesScreen({ navigation }: ScreenProps<'EditValues'>): ReactElement {
  const form = useValuesForm();
  const { isClosing, closeScreen } = useCloseScreen();
  return (
    <>
      <ValuesEditor form={form} onBack={navigation.goBack} onSaved={closeScreen} />
      <DiscardGuard isDirty={form.isDirty && !isClosing} />
    </>
  );
}
