import { useEffect, useState } from 'react';

import { useStackNavigation } from './routes';

/** Goes back exactly once, after a render in which `isClosing` has lifted any `DiscardGuard`. */
export function useCloseScreen(): { isClosing: boolean; closeScreen(): void } {
  const navigation = useStackNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { isClosing, closeScreen: () => setIsClosing(true) };
}
