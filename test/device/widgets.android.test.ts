import { AppRegistry } from 'react-native';

import { PALETTES } from '@/constants/palette';
import { deviceWidgets, registerWidgetTask } from '@/device/widgets';

import { launcher, PLACED_WIDGET } from './fakes/androidWidgets';
import { textByUri } from './fakes/fileSystem';
import { setDeviceTimeZone } from './fakes/timeZone';
import { MESSAGE_CASES, PUBLISH_INSTANT, UNLOCKED_CASES, UNLOCKED_CONTENT } from './widgetFixtures';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

async function runWidgetTask(widgetAction) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  launcher.drawing = null;
  await getTask()({ ...PLACED_WIDGET, widgetAction });
}

function getLines(view = launcher.drawing.light) {
  return view.type === 'TextWidget' ? [view.props.text] : view.children.flatMap(getLines);
}

beforeAll(() => registerWidgetTask());

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(PUBLISH_INSTANT) });
  setDeviceTimeZone('America/New_York');
  await deviceWidgets.publishContent(UNLOCKED_CONTENT);
});

test.each(UNLOCKED_CASES)('at %s the periodic update draws %j', async (instant, expectedLines) => {
  jest.setSystemTime(new Date(instant));
  await runWidgetTask('WIDGET_UPDATE');
  expect(getLines()).toEqual(expectedLines);
});

test('the periodic update follows a zone change with the app closed', async () => {
  setDeviceTimeZone('Pacific/Auckland');
  await runWidgetTask('WIDGET_UPDATE');
  expect(getLines()).toContain('Quote of 2027-03-13.');
});

test.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])('%s draws the quote', async (widgetAction) => {
  await runWidgetTask(widgetAction);
  expect(getLines()).toContain('Quote of 2027-03-12.');
});

test('WIDGET_DELETED draws nothing', async () => {
  await runWidgetTask('WIDGET_DELETED');
  expect(launcher.drawing).toBeNull();
});

test.each(MESSAGE_CASES)(
  '%s content replaces the drawing and the file',
  async (status, expectedLine) => {
    await deviceWidgets.publishContent({ status });
    expect(getLines()).toEqual([expectedLine]);
    expect([...textByUri.values()]).toEqual([JSON.stringify({ status })]);
  },
);

test.each([
  ['missing', (uri) => textByUri.delete(uri)],
  ['truncated', (uri) => textByUri.set(uri, '{"status":"unl')],
])('a %s content file draws the neutral line', async (_name, corruptFile) => {
  const [contentUri] = textByUri.keys();
  corruptFile(contentUri);
  await runWidgetTask('WIDGET_ADDED');
  expect(getLines()).toEqual(['Open Fallow to begin.']);
});

test.each(['light', 'dark'])('the %s drawing uses its palette', (scheme) => {
  const { backgroundGradient } = launcher.drawing[scheme].props;
  expect(backgroundGradient.from).toBe(PALETTES[scheme].gradientStart);
});

test('a tap opens Today', () => {
  expect(launcher.drawing.light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'fallow://today' },
  });
});

test('a screen reader gets every line', () => {
  expect(launcher.drawing.light.props.accessibilityLabel).toBe(getLines().join(' '));
});
