import type { ReactElement } from 'react';

import { UnlockButton } from '@/app/paywall/UnlockButton';
import { useStoreRequest } from '@/app/paywall/useStoreRequest';
import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { FREE_TIER_NOTE } from '@/content/labels';
import { restoreUnlock, useIsUnlocked } from '@/stores/unlock';

const UNLOCKED_NOTE =
  'Fallow is unlocked. To see the daily quote without opening it, add its widget from your home screen.';

export function PurchaseSection(): ReactElement {
  const isUnlocked = useIsUnlocked();
  const { isRunning, notice, sendRequest } = useStoreRequest();
  return (
    <Section title="Purchase">
      <Card>
        <Text>{isUnlocked ? UNLOCKED_NOTE : FREE_TIER_NOTE}</Text>
      </Card>
      {!isUnlocked && (
        <Grid columnCount={2}>
          <UnlockButton />
          <Button
            label="Restore"
            isDisabled={isRunning}
            onPress={() => sendRequest(restoreUnlock)}
          />
        </Grid>
      )}
      {notice && <Notice {...notice} />}
    </Section>
  );
}
