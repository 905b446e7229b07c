import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's Back to `onBack`, for steps that are not routes. Undefined keeps the default. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
