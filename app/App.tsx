import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext } from '@/components/theme';
import { type ColorScheme, PALETTES } from '@/constants/palette';
import type { Services } from '@/services';
import { useProfile } from '@/stores/profile';

import { ErrorBoundary } from './launch/ErrorBoundary';
import { RootScreen } from './launch/RootScreen';
import { useLaunch } from './launch/useLaunch';

function useAppColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useProfile()?.appearance ?? 'system';

  // Carries the choice over to system views, such as the date picker and the share sheet.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return appearance === 'system' ? systemScheme : appearance;
}

export function App({ services }: { services: Services }): ReactElement {
  const loadResult = useLaunch(services);
  const scheme = useAppColorScheme();

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].gradientEnd);
  }, [scheme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {loadResult && (
            <ErrorBoundary resetLabel="Back to Today">
              <RootScreen problems={loadResult.problems} />
            </ErrorBoundary>
          )}
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
