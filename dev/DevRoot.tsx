import { App } from '@/app/App';
import type { Services } from '@/services';
import { type ReactElement, useEffect, useState } from 'react';
import { DevSettings, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel } from './panel/DevPanel';
import { useIsLoadingSample } from './samples/loadSample';
import { loadDevSettings } from './settings';

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 340;

/** The panel sits beside the app in a wide window. On a phone, the dev menu shows it below. */
export function DevRoot({ services }: { services: Services }): ReactElement | null {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const [isPanelRequested, setIsPanelRequested] = useState(false);
  const isLoadingSample = useIsLoadingSample();
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;

  useEffect(() => {
    void loadDevSettings().then(() => setAreSettingsLoaded(true));
    if (Platform.OS === 'web') return;
    DevSettings.addMenuItem('Toggle dev panel', () => setIsPanelRequested((isShown) => !isShown));
  }, []);

  if (!areSettingsLoaded) return null;
  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      {isWide && <View style={styles.fill} />}
      <View role="main" style={isWide ? styles.phoneColumn : styles.fill}>
        {!isLoadingSample && <App services={services} />}
      </View>
      {(isWide || isPanelRequested) && (
        <View role="complementary" aria-label="Dev panel" style={styles.panel}>
          <DevPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: '#1C1B22' },
  wideRoot: { flexDirection: 'row' },
  fill: { flex: 1 },
  phoneColumn: { width: PHONE_WIDTH },
  panel: { flex: 1, minWidth: PANEL_WIDTH },
});
