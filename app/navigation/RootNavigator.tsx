import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useTheme } from '@/components/theme';
import { getServices } from '@/stores/services';

import type { StackParams } from './routes';
import { STACK_SCREENS } from './screenLoaders';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const { palette, scheme } = useTheme();
  return useMemo(() => {
    const colors = { ...DefaultTheme.colors, background: palette.gradientEnd };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [palette, scheme]);
}

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const theme = useNavigationTheme();

  useEffect(() => {
    return getServices().appEvents.addOpenTodayListener(() => {
      if (!navigationRef.isReady()) return;
      navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    });
  }, [navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(STACK_SCREENS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name as keyof StackParams} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
