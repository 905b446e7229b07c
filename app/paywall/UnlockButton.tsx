import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';

export function UnlockButton({ variant }: { variant?: 'filled' }): ReactElement {
  const { navigate } = useStackNavigation();
  return (
    <Button variant={variant} label="Unlock" icon="unlock" onPress={() => navigate('Paywall')} />
  );
}
