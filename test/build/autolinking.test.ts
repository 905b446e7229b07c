import path from 'node:path';

import { readText, runScript } from './project';

function resolveModules(platform) {
  const output = runScript('expo/bin/autolinking', ['resolve', '--json', '--platform', platform]);
  return new Map(JSON.parse(output).modules.map((entry) => [entry.packageName, entry]));
}

const appleModules = resolveModules('apple');
const androidModules = resolveModules('android');

// Autolinking accepts any class name, so these tests look for the class in the module's source.
describe.each(['billing', 'time-zone'])('the local %s module', (moduleName) => {
  test('links a Swift class that exists', () => {
    const { pods, modules } = appleModules.get(moduleName);
    const className = modules[0].class;
    const source = readText(pods[0].podspecDir, `${className}.swift`);
    expect(source).toContain(`class ${className}: Module`);
  });

  test('links a Kotlin class that exists', () => {
    const [{ sourceDir, modules }] = androidModules.get(moduleName).projects;
    const segments = modules[0].classifier.split('.');
    const source = readText(sourceDir, 'src/main/java', `${path.join(...segments)}.kt`);
    expect(source).toContain(`package ${segments.slice(0, -1).join('.')}\n`);
    expect(source).toContain(`class ${segments.at(-1)} : Module()`);
  });
});

// On Android, expo-widgets and react-native-android-widget need conflicting WorkManager versions.
test.each(['expo-widgets', '@expo/ui'])('%s is linked on iOS only', (packageName) => {
  expect(appleModules.has(packageName)).toBe(true);
  expect(androidModules.has(packageName)).toBe(false);
});
