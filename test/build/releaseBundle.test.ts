import { createTemporaryDirectory, readText, runScript } from './project';

const IOS_ONLY_PATHS = ['/modules/billing/storeKit.ts', '/node_modules/expo-widgets/'];
const ANDROID_ONLY_PATHS = [
  '/modules/billing/playBilling.ts',
  '/node_modules/react-native-android-widget/',
];

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  // The source map of a bytecode bundle omits JSON files.
  runScript('expo/bin/cli', [
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each([
  ['ios', IOS_ONLY_PATHS, ANDROID_ONLY_PATHS],
  ['android', ANDROID_ONLY_PATHS, [...IOS_ONLY_PATHS, '/node_modules/@expo/ui/']],
])('the %s release bundle', (platform, platformPaths, otherPlatformPaths) => {
  let sourcePaths;

  function listSources(pathPrefix) {
    return sourcePaths.filter((sourcePath) => sourcePath.startsWith(pathPrefix));
  }

  beforeAll(() => {
    const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
    sourcePaths = JSON.parse(
      readText(outputDirectory, `${fileMetadata[platform].bundle}.map`),
    ).sources;
  });

  test.each(['/index.ts', '/app/App.tsx', '/device/services.ts', ...platformPaths])(
    'contains %s',
    (pathPrefix) => {
      expect(listSources(pathPrefix)).not.toEqual([]);
    },
  );

  test.each(['/dev/', '/test/', '/bench/', ...otherPlatformPaths])(
    'contains nothing from %s',
    (pathPrefix) => {
      expect(listSources(pathPrefix)).toEqual([]);
    },
  );
});
