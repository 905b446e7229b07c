// Runs index.ts with the real adapters. Only what setup.ts replaces is fake.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { createProfile } from '@/domain/values';
import { serializePage } from '@/storage/pages';

import { appStateChanges, incomingLinks } from './fakes/appEvents';
import { PERMISSIONS, system } from './fakes/notifications';
import { setDeviceTimeZone } from './fakes/timeZone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, the first render also compiles most of React Native.
jest.setTimeout(120_000);

const NOW = '2027-03-09T12:00:00.000Z';
const VALUE = { id: 'family', name: 'Family', meaning: '' };
const PROFILE = { ...createProfile('profile', NOW), values: [VALUE.id], reminderTime: '21:00' };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

/** Runs `action`, then the promises and animations that it starts. */
async function runAndFlush(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function launchApp() {
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  await screen.findAllByRole('button');
}

function pressButton(name) {
  return runAndFlush(() =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} }),
  );
}

function openTodayLink() {
  return runAndFlush(() => incomingLinks.emit({ url: 'fallow://today' }));
}

function returnToForeground() {
  return runAndFlush(() => appStateChanges.emit('active'));
}

beforeAll(() => {
  jest.requireActual('@/index');
});

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  await AsyncStorage.clear();
});

test('only Android registers a widget task, before any render', () => {
  const taskNames = registerHeadlessTask.mock.calls.map(([name]) => name);
  expect(taskNames).toEqual(Platform.select({ android: ['RNWidgetBackgroundTask'], ios: [] }));
});

test('a first launch shows onboarding, even after the Today link', async () => {
  await launchApp();
  await openTodayLink();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

describe('after onboarding in London, with a reminder at 21:00', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('values', serializePage([VALUE]));
    await AsyncStorage.setItem('profile', serializePage([PROFILE]));
    system.permission = PERMISSIONS.granted;
    setDeviceTimeZone('Europe/London');
    await launchApp();
  });

  test.each(['Program', 'Journal', 'Offline Life'])('the %s tab renders', async (name) => {
    await runAndFlush(() => fireEvent.press(screen.getByLabelText(name), { nativeEvent: {} }));
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('the Today link returns to Today from another screen', async () => {
    await pressButton('Settings');
    await openTodayLink();
    expect(screen.getByRole('button', { name: 'Write' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('the Today link keeps a journal draft', async () => {
    await pressButton('Write');
    fireEvent.changeText(screen.getByDisplayValue(''), 'Half a thought');
    await openTodayLink();
    await pressButton('Write');
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('returning in Tokyo leaves one reminder, at 21:00 in Tokyo', async () => {
    setDeviceTimeZone('Asia/Tokyo');
    await returnToForeground();
    expect(system.requests).toMatchObject([
      { trigger: { hour: 21, minute: 0 }, utcOffsetMinutes: 540 },
    ]);
  });

  test('returning without the permission turns the reminder off', async () => {
    await pressButton('Settings');
    system.permission = PERMISSIONS.denied;
    await returnToForeground();
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });
});
