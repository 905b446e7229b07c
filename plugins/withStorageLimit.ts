import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** About ten times the largest import. It is a ceiling, and reserves no disk space. */
const DATABASE_LIMIT_MB = 512;

/** Raises the size limit of AsyncStorage's Android database from its default of 6 MB. */
export default function withStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return mod;
  });
}
