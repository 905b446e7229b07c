import { deviceAppEvents } from '@/device/appEvents';

import { appStateChanges, incomingLinks } from './fakes/appEvents';
import { notificationTaps } from './fakes/notifications';

describe.each([
  ['addForegroundListener', 'the active state', appStateChanges, 'active'],
  ['addOpenTodayListener', 'a reminder tap', notificationTaps, { notification: {} }],
  ['addOpenTodayListener', 'the Today link', incomingLinks, { url: 'fallow://today' }],
])('%s on %s', (methodName, _eventName, source, event) => {
  test('calls the listener', () => {
    const listener = jest.fn();
    deviceAppEvents[methodName](listener);
    source.emit(event);
    expect(listener.mock.calls).toEqual([[]]);
  });

  test('does not call a removed listener', () => {
    const listener = jest.fn();
    const unsubscribe = deviceAppEvents[methodName](listener);
    unsubscribe();
    source.emit(event);
    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['addForegroundListener', 'background', appStateChanges],
  ['addForegroundListener', 'inactive', appStateChanges],
  ['addOpenTodayListener', { url: 'fallow://settings' }, incomingLinks],
])('%s ignores %j', (methodName, event, source) => {
  const listener = jest.fn();
  deviceAppEvents[methodName](listener);
  source.emit(event);
  expect(listener).not.toHaveBeenCalled();
});
