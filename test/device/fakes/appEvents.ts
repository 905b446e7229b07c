import { AppState, Linking } from 'react-native';

import { createEventSource } from './eventSource';

export const appStateChanges = createEventSource();
export const incomingLinks = createEventSource();

/** React Native's Jest preset mocks both modules, but with no way to emit an event. */
export function connectAppEvents() {
  AppState.addEventListener = (_name, listener) => appStateChanges.addListener(listener);
  Linking.addEventListener = (_name, listener) => incomingLinks.addListener(listener);
}
