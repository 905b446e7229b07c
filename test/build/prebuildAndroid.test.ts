import { AndroidConfig, XML } from 'expo/config-plugins';

import { WIDGET_NAME } from '@/device/widgets/widgetName';

import { createTemporaryDirectory, readText, runPrebuild } from './project';

const SHORTCUT_ACTIVITY = 'app.fallow.shortcuts.OpenTodayActivity';

const outputDirectory = createTemporaryDirectory();
let mainManifest;
let application;

function readAndroidFile(filePath) {
  return readText(outputDirectory, 'android', filePath);
}

function readSourceXml(filePath) {
  return XML.parseXMLAsync(readAndroidFile(`app/src/${filePath}`));
}

function listPermissions({ manifest }, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

beforeAll(() => runPrebuild('android', outputDirectory));

beforeAll(async () => {
  mainManifest = await readSourceXml('main/AndroidManifest.xml');
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
});

describe('privacy', () => {
  test('a release build removes every permission that the template requests', async () => {
    const releaseManifest = await readSourceXml('release/AndroidManifest.xml');
    expect(listPermissions(releaseManifest, { isRemoved: true })).toEqual(
      listPermissions(mainManifest, { isRemoved: false }),
    );
  });

  test.each([
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('a library cannot add %s', (permission) => {
    expect(listPermissions(mainManifest, { isRemoved: true })).toContain(permission);
  });

  test('the manifest disables backups and declares the extraction rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const rules = await readSourceXml('main/res/xml/data_extraction_rules.xml');
    const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('Firebase is not configured', () => {
    expect(readAndroidFile('app/build.gradle')).not.toContain('google-services');
  });
});

describe('the Today shortcut', () => {
  test('is declared on the launcher activity', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest);
    expect(activity['meta-data']).toEqual([
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  test.each(['shortcut', 'capability'])('has a %s that targets its activity', async (element) => {
    const { shortcuts } = await readSourceXml('main/res/xml/shortcuts.xml');
    expect(shortcuts[element][0].intent[0].$).toMatchObject({
      'android:targetClass': SHORTCUT_ACTIVITY,
      'android:targetPackage': 'app.fallow.journal',
    });
  });

  test('runs its activity in a separate task, so that the main activity survives', () => {
    const activity = application.activity.find(({ $ }) => $['android:name'] === SHORTCUT_ACTIVITY);
    expect(activity.$['android:taskAffinity']).toBe('');
  });

  test('forwards a URL scheme that the app handles', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(mainManifest)).toEqual(['fallow']);
  });
});

test('the widget receiver has the name that the adapter updates', () => {
  const receiverNames = application.receiver.map(({ $ }) => $['android:name']);
  expect(receiverNames).toEqual([`.widget.${WIDGET_NAME}`]);
});

test('the widget updates every 30 minutes', async () => {
  const provider = await readSourceXml('main/res/xml/widgetprovider_dailyquote.xml');
  expect(provider['appwidget-provider'].$['android:updatePeriodMillis']).toBe('1800000');
});

test("AsyncStorage's size limit is raised", () => {
  expect(readAndroidFile('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
});
