import { FakeClock } from './clock';
import { FakeFiles } from './files';
import { FakeReminders } from './reminders';
import { FakeStorage } from './storage';

function createEvent() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}

function createFakeAppEvents() {
  const { addListener, emit } = createEvent();
  return { addForegroundListener: addListener, emitForeground: emit };
}

function createFakeStore() {
  const { addListener, emit } = createEvent();
  return {
    getPrice: jest.fn(async () => '$9.99'),
    buy: jest.fn(async () => 'purchased'),
    restore: jest.fn(async () => false),
    checkEntitlement: jest.fn(async () => 'unknown'),
    addEntitlementListener: addListener,
    emitEntitlementChange: emit,
  };
}

class FakeWidgets {
  content = undefined;

  async publishContent(content) {
    this.content = content;
  }
}

/** The ids are deterministic, and as long as the UUIDs of a phone. */
function createIdGenerator() {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
}

/** Every service that the stores call. */
export function createFakeServices(timestamp, timeZone) {
  const clock = new FakeClock(timestamp, timeZone);
  return {
    appEvents: createFakeAppEvents(),
    clock,
    files: new FakeFiles(),
    reminders: new FakeReminders(clock),
    storage: new FakeStorage(),
    store: createFakeStore(),
    widgets: new FakeWidgets(),
    createId: createIdGenerator(),
  };
}
