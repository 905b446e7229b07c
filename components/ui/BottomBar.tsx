import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { createStylesHook } from '@/components/theme';
import { BUTTON_HEIGHT, GAP, INSET, LINE_WIDTH } from '@/constants/layout';

export interface BottomBarProps {
  /** Fills the remaining width. */
  mainAction?: ReactNode;
  secondaryAction?: ReactNode;
  /** Why the last action failed. */
  error?: string;
  onBack?(): void;
}

export function BottomBar({
  mainAction,
  secondaryAction,
  error,
  onBack,
}: BottomBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ErrorNotice message={error} />
      <View style={styles.actions}>
        {onBack && (
          <View style={styles.back}>
            <IconButton label="Back" icon="arrow-left" onPress={onBack} />
          </View>
        )}
        {secondaryAction}
        <View style={styles.mainAction}>{mainAction}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    gap: GAP,
    padding: INSET,
    paddingTop: GAP,
    borderTopWidth: LINE_WIDTH,
    borderColor: palette.input,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  back: { flexDirection: 'row', minHeight: BUTTON_HEIGHT },
  mainAction: { flexGrow: 1, flexShrink: 1 },
}));
