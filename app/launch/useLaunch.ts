import Feather from '@expo/vector-icons/Feather';
import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import type { Services } from '@/services';
import type { LoadResult } from '@/storage/load';
import { useDatabaseStore } from '@/stores/database';
import { startStores } from '@/stores/lifecycle';

const FONTS = {
  [FONT_FAMILIES.regular]: Oxanium_400Regular,
  [FONT_FAMILIES.strong]: Oxanium_600SemiBold,
  ...Feather.font,
};

void SplashScreen.preventAutoHideAsync();

/** Loads the records and the fonts in parallel. Undefined while the splash screen is showing. */
export function useLaunch(services: Services): LoadResult | undefined {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const loadResult = useDatabaseStore((state) => state.loadResult);
  const isReady = loadResult !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => startStores(services), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? loadResult : undefined;
}
