import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/ui/Sheet';

/** Asks before any kind of navigation, the system's Back included, closes a screen that is dirty. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function handleDiscard(action: NavigationAction): void {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <Sheet
      title="Leave without saving?"
      closeLabel="Keep editing"
      onClose={() => setBlockedAction(undefined)}
    >
      <Text>What you changed here has not been saved.</Text>
      <Button variant="destructive" label="Discard" onPress={() => handleDiscard(blockedAction)} />
    </Sheet>
  );
}
