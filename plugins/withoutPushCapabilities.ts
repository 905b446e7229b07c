import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement and the Live Activities keys, which expo-notifications and
 * expo-widgets always add. Must be first in `plugins`, because mods run in reverse order.
 */
export default function withoutPushCapabilities(config: ExpoConfig): ExpoConfig {
  return withoutLiveActivities(withoutPushEntitlement(config));
}

function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

function withoutLiveActivities(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
}
