import { Caption, Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { joinMetadata } from '@/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePublishedContent } from '@/dev/fakes/widgets';

/** Shows the first snapshot that the app has published. */
export function WidgetPreview(): ReactElement {
  const content = usePublishedContent();
  const snapshot = content.status === 'unlocked' ? content.snapshots[0] : undefined;
  return (
    <Card label={joinMetadata('Widget', content.status, snapshot?.dateKey)}>
      {snapshot && (
        <View role="figure" aria-label="Widget preview">
          <Text>{snapshot.quoteText}</Text>
          <Caption>
            {joinMetadata(
              snapshot.attribution,
              snapshot.dayNumber !== null && `day ${snapshot.dayNumber}`,
            )}
          </Caption>
        </View>
      )}
    </Card>
  );
}
