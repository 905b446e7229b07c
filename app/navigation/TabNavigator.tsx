import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { InsightsScreen } from '@/app/insights/InsightsScreen';
import { JournalScreen } from '@/app/journal/JournalScreen';
import { ErrorBoundary } from '@/app/launch/ErrorBoundary';
import { OfflineLifeScreen } from '@/app/offline/OfflineLifeScreen';
import { ProgramScreen } from '@/app/program/ProgramScreen';
import { TodayScreen } from '@/app/today/TodayScreen';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

/** Mounts the selected tab only, so hidden tabs neither re-render on a save nor take focus. */
function TabLayout({ children }: { children: ReactNode }): ReactElement | null {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  // The tab bar already covers the bottom inset.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  if (!isSelected) return null;
  return (
    <SafeAreaInsetsContext value={insets}>
      <ErrorBoundary resetLabel="Try again">{children}</ErrorBoundary>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Program" getComponent={() => ProgramScreen} />
      <Tabs.Screen name="Journal" getComponent={() => JournalScreen} />
      <Tabs.Screen name="OfflineLife" getComponent={() => OfflineLifeScreen} />
      <Tabs.Screen name="Insights" getComponent={() => InsightsScreen} />
    </Tabs.Navigator>
  );
}
