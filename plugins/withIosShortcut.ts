import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { IOSConfig } from 'expo/config-plugins';

const FILE_NAME = 'OpenTodayIntent.swift';

/** Compiles the App Intent into the app target: Xcode does not find intents in a static pod. */
export default function withIosShortcut(config: ExpoConfig): ExpoConfig {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(path.join(__dirname, 'ios', FILE_NAME), 'utf8'),
    overwrite: true,
  });
}
