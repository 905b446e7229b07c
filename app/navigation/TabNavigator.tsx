import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/app/launch/ErrorBoundary';

import type { TabParams } from './routes';
import { TAB_SCREENS } from './screenLoaders';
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
      {Object.entries(TAB_SCREENS).map(([name, loadScreen]) => (
        <Tabs.Screen key={name} name={name as keyof TabParams} getComponent={loadScreen} />
      ))}
    </Tabs.Navigator>
  );
}
