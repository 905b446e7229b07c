import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/common/layout';
import { Caption, Text } from '@/components/common/Text';

import { Card } from './Card';

interface StatGridProps {
  stats: readonly { label: string; figure: string }[];
}

export function StatGrid({ stats }: StatGridProps): ReactElement {
  return (
    <Grid columnCount={stats.length}>
      {stats.map(({ label, figure }) => (
        <Card key={label}>
          <View accessible role="group" aria-label={`${figure} ${label}`}>
            <Text size="heading" isStrong>
              {figure}
            </Text>
            <Caption>{label}</Caption>
          </View>
        </Card>
      ))}
    </Grid>
  );
}
