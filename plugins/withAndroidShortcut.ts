import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

interface NamedElement {
  $: { 'android:name': string };
}

type Activity = AndroidConfig.Manifest.ManifestActivity & { 'meta-data'?: NamedElement[] };

const SHORTCUTS_METADATA = {
  $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
};

const OPEN_TODAY_ACTIVITY: Activity = {
  $: {
    'android:name': 'app.fallow.shortcuts.OpenTodayActivity',
    'android:excludeFromRecents': 'true',
    'android:exported': 'true',
    'android:taskAffinity': '',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
};

/** Declares the shortcut resource and the activity that `withAndroidSources` copies. */
export default function withAndroidShortcut(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const mainActivity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    mainActivity['meta-data'] = upsertElement(mainActivity['meta-data'], SHORTCUTS_METADATA);

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.activity = upsertElement(application.activity, OPEN_TODAY_ACTIVITY);
    return mod;
  });
}

/** A repeated prebuild may start from a manifest that already contains `element`. */
function upsertElement<T extends NamedElement>(elements: T[] | undefined, element: T): T[] {
  const name = element.$['android:name'];
  const otherElements = (elements ?? []).filter((other) => other.$['android:name'] !== name);
  return [...otherElements, element];
}
