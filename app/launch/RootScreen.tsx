/* eslint-disable @typescript-eslint/no-require-imports -- A launch evaluates one branch only. */
import type { ReactElement } from 'react';

import type * as NavigatorModule from '@/app/navigation/RootNavigator';
import type * as OnboardingModule from '@/app/onboarding/Onboarding';
import type { LoadProblem } from '@/storage/load';
import { useCurrentValues } from '@/stores/profile';

import { LoadProblemScreen } from './LoadProblemScreen';

export function RootScreen({ problems }: { problems: LoadProblem[] }): ReactElement {
  const isOnboarded = useCurrentValues().length > 0;

  if (problems.length > 0) return <LoadProblemScreen problems={problems} />;
  if (!isOnboarded) {
    const { Onboarding }: typeof OnboardingModule = require('@/app/onboarding/Onboarding');
    return <Onboarding />;
  }
  const { RootNavigator }: typeof NavigatorModule = require('@/app/navigation/RootNavigator');
  return <RootNavigator />;
}
