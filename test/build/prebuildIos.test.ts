import { IOSConfig, XML } from 'expo/config-plugins';

import { WIDGET_NAME } from '@/device/widgets/widgetName';

import { createTemporaryDirectory, readText, runPrebuild } from './project';

const outputDirectory = createTemporaryDirectory();

function readIosFile(filePath) {
  return readText(outputDirectory, 'ios', filePath);
}

function listCompiledFiles(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
  const [targetId] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const { files } = project.pbxSourcesBuildPhaseObj(targetId);
  return files.map(({ comment }) => comment.replace(' in Sources', ''));
}

beforeAll(() => runPrebuild('ios', outputDirectory));

test.each(['Fallow', 'ExpoWidgetsTarget'])(
  'the only entitlement of %s is the app group',
  async (name) => {
    const { plist } = await XML.parseXMLAsync(readIosFile(`${name}/${name}.entitlements`));
    expect(plist.dict).toEqual([
      {
        key: ['com.apple.security.application-groups'],
        array: [{ string: ['group.app.fallow.journal'] }],
      },
    ]);
  },
);

test.each([
  'NSSupportsLiveActivities',
  'UIBackgroundModes',
  'UsageDescription',
  'RCTAsyncStorageExcludeFromBackup',
])('Info.plist has no %s key', (key) => {
  expect(readIosFile('Fallow/Info.plist')).not.toContain(key);
});

test('the app registers its URL scheme', () => {
  expect(readIosFile('Fallow/Info.plist')).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>fallow</,
  );
});

test('the widget supports the home screen and the lock screen', () => {
  expect(readIosFile(`ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
    '.supportedFamilies([.systemSmall, .systemMedium, .accessoryRectangular])',
  );
});

test('the App Intent is compiled into the app target only', () => {
  expect(listCompiledFiles('Fallow')).toContain('OpenTodayIntent.swift');
  expect(listCompiledFiles('ExpoWidgetsTarget')).not.toContain('OpenTodayIntent.swift');
});

test('the app icon has light, dark and tinted variants', () => {
  const { images } = JSON.parse(
    readIosFile('Fallow/Images.xcassets/AppIcon.appiconset/Contents.json'),
  );
  const variants = images.map(({ appearances }) => appearances?.[0].value ?? 'light');
  expect(variants).toEqual(['light', 'dark', 'tinted']);
});
