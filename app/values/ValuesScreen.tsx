import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { DiscardGuard } from '@/app/forms/DiscardGuard';
import { useForm } from '@/app/forms/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';
import { Button } from '@/components/common/Button';
import { validateValueCount, type ValuesInput } from '@/domain/values';
import { saveValues, useCurrentValues, useProfile } from '@/stores/profile';

import { ValueDetailFields } from './ValueDetailFields';
import { ValuePicker } from './ValuePicker';

/** Two steps over one form, for onboarding and for Settings: choose values, then describe them. */
export function ValuesScreen({ route }: ScreenProps<'SetUp' | 'EditValues'>): ReactElement {
  const isOnboarding = route.name === 'SetUp';
  const values = useCurrentValues();
  const intention = useProfile()?.intention ?? '';
  const form = useForm<ValuesInput>(() => ({ values, intention }));
  const [step, setStep] = useState<1 | 2>(1);
  const { isClosing, closeScreen } = useCloseScreen();

  useEffect(() => {
    if (step === 1 || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  async function submitStep(): Promise<void> {
    if (step === 1) {
      validateValueCount(form.values.values.length);
      setStep(2);
      return;
    }
    await saveValues(form.values);
    // After onboarding, the navigator replaces this screen with the tabs.
    if (!isOnboarding) closeScreen();
  }

  return (
    <>
      <StackPage
        key={step}
        metadata={`${isOnboarding ? 'Set-up' : 'Values'} | ${step} of 2`}
        title={step === 1 ? 'What do you want more room for?' : 'In your own words'}
        error={form.failure}
        mainAction={
          <Button
            variant="filled"
            label={step === 1 || isOnboarding ? 'Continue' : 'Save'}
            onPress={() => form.run(submitStep)}
          />
        }
        onBack={step === 2 ? () => setStep(1) : undefined}
      >
        {step === 1 ? (
          <ValuePicker form={form} />
        ) : (
          <ValueDetailFields form={form} canRename={!isOnboarding} />
        )}
      </StackPage>
      <DiscardGuard isDirty={form.isDirty && !isClosing} />
    </>
  );
}
