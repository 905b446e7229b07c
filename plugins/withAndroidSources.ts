import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** Copies plugins/android into the source sets of the generated app. */
export default function withAndroidSources(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const applicationId = mod.android?.package;
      if (!applicationId) throw new Error('android.package is missing from app.json.');

      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      await cp(path.join(__dirname, 'android'), outputDirectory, { recursive: true });

      // Gradle substitutes placeholders in manifests, but not in resources.
      const shortcutsPath = path.join(outputDirectory, 'main/res/xml/shortcuts.xml');
      const template = await readFile(shortcutsPath, 'utf8');
      await writeFile(shortcutsPath, template.replaceAll('{{applicationId}}', applicationId));
      return mod;
    },
  ]);
}
