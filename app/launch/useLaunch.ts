import Feather from '@expo/vector-icons/Feather';
import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import type { Services } from '@/services';
import type { LoadResult } from '@/storage/load';
import { useDatabaseStore } from '@/stores/database';
import { startStores } from '@/stores/lifecycle';

void SplashScreen.preventAutoHideAsync();

// Requested at import, so that the files load while the rest of the app is being evaluated.
const fontsRequest = loadAsync({
  [FONT_FAMILIES.regular]: Oxanium_400Regular,
  [FONT_FAMILIES.strong]: Oxanium_600SemiBold,
  ...Feather.font,
}).catch((error: unknown) => console.warn('Font loading failed; using the system font', error));

/** Loads the records and the fonts in parallel. Undefined while the splash screen is showing. */
export function useLaunch(services: Services): LoadResult | undefined {
  const [areFontsSettled, setAreFontsSettled] = useState(false);
  const loadResult = useDatabaseStore((state) => state.loadResult);
  const isReady = areFontsSettled && loadResult !== undefined;

  useEffect(() => {
    void fontsRequest.then(() => setAreFontsSettled(true));
  }, []);
  useEffect(() => startStores(services), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? loadResult : undefined;
}
