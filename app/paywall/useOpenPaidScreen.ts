import { CommonActions } from '@react-navigation/native';

import { type StackParams, useStackNavigation } from '@/app/navigation/routes';
import { useIsUnlocked } from '@/stores/unlock';

type OpenPaidScreen = <Name extends 'Review' | 'Reintroduce'>(
  name: Name,
  params: StackParams[Name],
) => void;

/** The returned function opens the Paywall instead while the app is not unlocked. */
export function useOpenPaidScreen(): OpenPaidScreen {
  const navigation = useStackNavigation();
  const isUnlocked = useIsUnlocked();
  return (name, params) => {
    if (isUnlocked) navigation.dispatch(CommonActions.navigate(name, params));
    else navigation.navigate('Paywall');
  };
}
