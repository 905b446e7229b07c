import type { ReactElement, ReactNode } from 'react';

import { SplitRow } from '@/components/common/layout';
import { Caption } from '@/components/common/Text';

import { Card } from './Card';

interface ActionCardProps {
  label: string;
  /** A compact button, centered beside the label and `children`. */
  action: ReactNode;
  children: ReactNode;
}

export function ActionCard({ label, action, children }: ActionCardProps): ReactElement {
  return (
    <Card>
      <SplitRow accessory={action}>
        <Caption>{label}</Caption>
        {children}
      </SplitRow>
    </Card>
  );
}
