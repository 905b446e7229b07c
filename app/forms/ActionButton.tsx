import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { GAP } from '@/constants/layout';

import { useAction } from './useAction';

interface ActionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isDisabled'> {
  action(): Promise<unknown>;
  failureMessage?: string;
}

/** A button that runs an async `action`, and shows below itself why it failed. */
export function ActionButton({
  action,
  failureMessage,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  const { runTask, failure, fieldErrors } = useAction(failureMessage);
  return (
    <View style={styles.container}>
      <Button {...buttonProps} onPress={() => runTask(action)} />
      <ErrorNotice message={failure ?? Object.values(fieldErrors)[0]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: GAP, maxWidth: '100%' } });
