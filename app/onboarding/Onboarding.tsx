import { type ReactElement, useState } from 'react';

import { useValuesForm, ValuesEditor } from '@/app/values/ValuesEditor';

import { INTRO_PANEL_COUNT, IntroPanel } from './IntroPanel';

/** The form lives here, so that going back to the intro panels loses nothing. */
export function Onboarding(): ReactElement {
  const form = useValuesForm();
  const [stepIndex, setStepIndex] = useState(0);

  function handleBack(): void {
    setStepIndex(stepIndex - 1);
  }

  if (stepIndex === INTRO_PANEL_COUNT) {
    return <ValuesEditor isOnboarding form={form} onBack={handleBack} />;
  }
  return (
    <IntroPanel
      key={stepIndex}
      panelIndex={stepIndex}
      onBack={stepIndex > 0 ? handleBack : undefined}
      onContinue={() => setStepIndex(stepIndex + 1)}
    />
  );
}
