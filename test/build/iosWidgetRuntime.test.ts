// Runs the compiled widget function in the widget extension's own JavaScript bundle, where a
// reference to anything outside the function throws.
import path from 'node:path';
import vm from 'node:vm';

import { PALETTES } from '@/constants/palette';
import { IosQuoteWidget } from '@/device/widgets/IosQuoteWidget';

import { createTemporaryDirectory, PROJECT_ROOT, readText, runScript } from './project';

// Only the extension's copy of @expo/ui is used. The app's copy would need React Native.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const MESSAGE_PROPS = { body: 'One line.', palettes: PALETTES, url: 'fallow://today' };
const QUOTE_PROPS = { ...MESSAGE_PROPS, caption: 'Fallow | Day 12 of 30' };
const HOME_SCREEN = {
  widgetFamily: 'systemSmall',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
  colorScheme: 'light',
};
const LOCK_SCREEN = { widgetFamily: 'accessoryRectangular', widgetRenderingMode: 'vibrant' };

const bundlePath = path.join(createTemporaryDirectory(), 'widgets.js');
const runtime = vm.createContext();

function renderWidget(props, environment) {
  return runtime.__expoWidgetRender(props, environment);
}

function findModifier(view, type) {
  return view.props.modifiers.find((modifier) => modifier.$type === type);
}

beforeAll(() => {
  runScript('expo-widgets/scripts/build-bundle.mjs', [PROJECT_ROOT, '--bundle-output', bundlePath]);
  vm.runInContext(readText(bundlePath), runtime);
  runtime.__expoWidgetLayout = vm.runInContext(`(${IosQuoteWidget})`, runtime);
});

test('Babel compiles the widget function to a string', () => {
  expect(typeof IosQuoteWidget).toBe('string');
});

describe.each([
  ['a home screen quote', QUOTE_PROPS, HOME_SCREEN, ['One line.', 'Fallow | Day 12 of 30']],
  ['a home screen message', MESSAGE_PROPS, HOME_SCREEN, ['One line.']],
  ['a home screen placeholder', {}, HOME_SCREEN, ['Fallow']],
  ['a lock screen quote', QUOTE_PROPS, LOCK_SCREEN, ['One line.']],
  ['a lock screen placeholder', {}, LOCK_SCREEN, ['Fallow']],
])('%s', (_name, props, environment, expectedLines) => {
  test('shows its text', () => {
    const { children } = renderWidget(props, environment).props;
    expect(children.filter(Boolean).map((child) => child.props.text)).toEqual(expectedLines);
  });

  test('has the container background that iOS 17 requires', () => {
    const modifier = findModifier(renderWidget(props, environment), 'containerBackground');
    expect(modifier.container).toBe('widget');
  });
});

test.each([
  ['light', HOME_SCREEN, PALETTES.light.text],
  ['dark', { ...HOME_SCREEN, colorScheme: 'dark' }, PALETTES.dark.text],
  ['tinted', { ...HOME_SCREEN, widgetRenderingMode: 'accented' }, 'primary'],
])('a %s home screen sets the text color', (_name, environment, expectedColor) => {
  const [body] = renderWidget(QUOTE_PROPS, environment).props.children;
  expect(findModifier(body, 'foregroundStyle').style.color).toBe(expectedColor);
});

test('the widget adds its own margins on iOS 16', () => {
  const view = renderWidget(QUOTE_PROPS, { ...HOME_SCREEN, widgetContentMargins: undefined });
  expect(findModifier(view, 'padding').all).toBe(16);
});

test('a tap opens Today', () => {
  const view = renderWidget(QUOTE_PROPS, LOCK_SCREEN);
  expect(findModifier(view, 'widgetURL').url).toBe('fallow://today');
});
