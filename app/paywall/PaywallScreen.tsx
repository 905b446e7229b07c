import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Illustration } from '@/components/art/Illustration';
import { Button } from '@/components/common/Button';
import { SplitRow } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Caption, Text } from '@/components/common/Text';
import { useTheme } from '@/components/theme';
import { Card } from '@/components/ui/Card';
import { buyUnlock, fetchPrice, restoreUnlock, useIsUnlocked } from '@/stores/unlock';

import { RESULT_NOTICES, useStoreRequest } from './useStoreRequest';

const BENEFITS = [
  { title: 'Days 8–30', detail: 'The rest of the course, and deciding what returns.' },
  { title: 'Weekly reviews', detail: 'Where your time went, value by value.' },
  { title: 'Insights and widgets', detail: 'Your patterns, and the daily quote at a glance.' },
];

/** `price` is undefined while loading, and null when the store is unavailable. */
function usePrice(): { price: string | null | undefined; reloadPrice(): void } {
  const [price, setPrice] = useState<string | null>();
  useEffect(() => {
    if (price === undefined) void fetchPrice().then(setPrice);
  }, [price]);
  return { price, reloadPrice: () => setPrice(undefined) };
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { palette } = useTheme();
  const isUnlocked = useIsUnlocked();
  const { price, reloadPrice } = usePrice();
  const { isRunning, notice: resultNotice, sendRequest, clearNotice } = useStoreRequest();
  const isBusy = isRunning || price === undefined;
  const notice = resultNotice ?? (price === null ? RESULT_NOTICES.unavailable : undefined);

  // Also covers a pending purchase that is approved while this screen is open.
  useEffect(() => {
    if (isUnlocked) navigation.goBack();
  }, [isUnlocked, navigation]);

  function handleRetry(): void {
    clearNotice();
    reloadPrice();
  }

  return (
    <StackPage
      metadata="One purchase | no subscription"
      title="The whole month"
      secondaryAction={
        <Button label="Restore" isDisabled={isBusy} onPress={() => sendRequest(restoreUnlock)} />
      }
      mainAction={
        <Button
          variant="filled"
          label="Buy"
          isDisabled={isBusy}
          onPress={() => sendRequest(buyUnlock)}
        />
      }
    >
      <Illustration name="month" />
      <Card>
        {BENEFITS.map(({ title, detail }) => (
          <View key={title}>
            <Text isStrong>{title}</Text>
            <Caption>{detail}</Caption>
          </View>
        ))}
      </Card>
      <Card>
        <SplitRow
          accessory={
            isBusy && <ActivityIndicator aria-label="Waiting for the store" color={palette.text} />
          }
        >
          {!!price && <Text size="title">{price}</Text>}
          <Caption>
            Pay once, for this reset and any later one. Your rules, journal and export are always
            free.
          </Caption>
        </SplitRow>
        {notice && !isBusy && <Notice {...notice} />}
        {price === null && <Button isCompact label="Retry" onPress={handleRetry} />}
      </Card>
    </StackPage>
  );
}
