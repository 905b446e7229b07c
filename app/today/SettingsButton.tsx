import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { IconButton } from '@/components/common/Button';

export function SettingsButton(): ReactElement {
  const { navigate } = useStackNavigation();
  return <IconButton label="Settings" icon="settings" onPress={() => navigate('Settings')} />;
}
