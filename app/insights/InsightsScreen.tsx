import type { ReactElement } from 'react';

import { UnlockButton } from '@/app/paywall/UnlockButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';
import { useIsUnlocked } from '@/stores/unlock';

import { InsightsDashboard } from './InsightsDashboard';

export function InsightsScreen(): ReactElement {
  const isUnlocked = useIsUnlocked();
  return (
    <Page>
      <Heading metadata="From what you logged" title="Insights" />
      {isUnlocked ? (
        <InsightsDashboard />
      ) : (
        <>
          <EmptyState
            icon="lock"
            title="Insights come with the unlock."
            hint="Everything you log now will be counted when it opens."
          />
          <UnlockButton variant="filled" />
        </>
      )}
    </Page>
  );
}
