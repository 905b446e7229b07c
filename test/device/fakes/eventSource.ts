/** The subscription API of a native module that has one event. */
export function createEventSource() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
    countListeners: () => listeners.size,
  };
}
