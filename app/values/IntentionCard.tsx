import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { useProfile } from '@/stores/profile';

export function IntentionCard(): ReactElement | null {
  const intention = useProfile()?.intention;
  if (!intention) return null;
  return (
    <Card label="Your intention">
      <Text>{intention}</Text>
    </Card>
  );
}
