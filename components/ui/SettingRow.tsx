import type { ReactElement, ReactNode } from 'react';

import { SplitRow } from '@/components/common/layout';
import { Text } from '@/components/common/Text';

import { Card } from './Card';

interface SettingRowProps {
  label: string;
  /** The control that changes the setting. */
  children?: ReactNode;
}

export function SettingRow({ label, children }: SettingRowProps): ReactElement {
  return (
    <SplitRow accessory={children}>
      <Card>
        <Text>{label}</Text>
      </Card>
    </SplitRow>
  );
}
