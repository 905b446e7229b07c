import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createStylesHook } from '@/components/theme';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useIsUnlocked } from '@/stores/unlock';

import type { TabParams } from './routes';

// VoiceOver has no trait for `tab`.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: { name: keyof TabParams; label: string; icon: IconName }[] = [
  { name: 'Today', label: 'Today', icon: 'sun' },
  { name: 'Program', label: 'Program', icon: 'hexagon' },
  { name: 'Journal', label: 'Journal', icon: 'edit-3' },
  { name: 'OfflineLife', label: 'Offline Life', icon: 'compass' },
  { name: 'Insights', label: 'Insights', icon: 'bar-chart-2' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isUnlocked = useIsUnlocked();

  function openTab(name: keyof TabParams): void {
    navigation.navigate(name);
    if (name === 'Insights' && !isUnlocked) navigation.navigate('Paywall');
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'text' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              hasOutline={false}
              style={styles.tab}
              onPress={() => openTab(name)}
            >
              <Icon name={icon} size={20} color={color} />
              <Text
                isCentered
                isStrong={isSelected}
                color={color}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </Text>
              <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { alignItems: 'center', backgroundColor: palette.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, paddingVertical: GAP - 2 },
  label: { fontSize: 12, lineHeight: 16 },
  underline: { width: 50, height: 3, borderRadius: 2, backgroundColor: palette.input },
  selectedUnderline: { backgroundColor: palette.text },
}));
