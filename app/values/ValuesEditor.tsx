import { type ReactElement, useState } from 'react';

import { type Form, useForm } from '@/app/forms/useForm';
import { useAndroidBack } from '@/app/navigation/useAndroidBack';
import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/ui/BottomBar';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';
import { validateValueCount, type ValuesInput } from '@/domain/values';
import { saveValues, useCurrentValues, useProfile } from '@/stores/profile';

import { ValueDetailFields } from './ValueDetailFields';
import { ValuePicker } from './ValuePicker';

export function useValuesForm(): Form<ValuesInput> {
  const values = useCurrentValues();
  const intention = useProfile()?.intention ?? '';
  return useForm(() => ({ values, intention }));
}

interface ValuesEditorProps {
  form: Form<ValuesInput>;
  isOnboarding?: boolean;
  onBack(): void;
  onSaved?(): void;
}

/** Two steps over one form: choose the values, then describe them. */
export function ValuesEditor({
  form,
  isOnboarding = false,
  onBack,
  onSaved,
}: ValuesEditorProps): ReactElement {
  const [step, setStep] = useState<1 | 2>(1);
  const handleBack = step === 2 ? () => setStep(1) : onBack;
  useAndroidBack(handleBack);

  async function submitStep(): Promise<void> {
    if (step === 1) {
      validateValueCount(form.values.values.length);
      setStep(2);
    } else {
      await saveValues(form.values);
      onSaved?.();
    }
  }

  const submitButton = (
    <Button
      variant="filled"
      label={step === 1 || isOnboarding ? 'Continue' : 'Save'}
      onPress={() => form.runTask(submitStep)}
    />
  );
  return (
    <Page
      key={step}
      footer={<BottomBar mainAction={submitButton} error={form.failure} onBack={handleBack} />}
    >
      <Heading
        metadata={`${isOnboarding ? 'Set-up' : 'Values'} | ${step} of 2`}
        title={step === 1 ? 'What do you want more room for?' : 'In your own words'}
      />
      {step === 1 ? (
        <ValuePicker form={form} />
      ) : (
        <ValueDetailFields form={form} canRename={!isOnboarding} />
      )}
    </Page>
  );
}
