import { CONNECTION_TIMEOUT_MS } from '@/device/store/playConnection';

import { PLAY_CODES, playBilling } from './fakes/billing';

let ensureConnection;

jest.useFakeTimers();

beforeEach(() => {
  // A new instance of the module starts disconnected.
  jest.isolateModules(() => {
    ({ ensureConnection } = jest.requireActual('@/device/store/playConnection'));
  });
});

test('concurrent and later callers share one connection', async () => {
  await Promise.all([ensureConnection(), ensureConnection()]);
  await ensureConnection();
  expect(playBilling.startConnection).toHaveBeenCalledTimes(1);
});

test('a refused attempt does not block the next one', async () => {
  playBilling.startConnection.mockResolvedValueOnce(PLAY_CODES.BILLING_UNAVAILABLE);
  await expect(ensureConnection()).rejects.toThrow('response code 3');
  await expect(ensureConnection()).resolves.toBeUndefined();
});

test('an attempt that hangs does not block the next one', async () => {
  playBilling.startConnection.mockReturnValueOnce(new Promise(() => {}));
  const firstAttempt = ensureConnection();
  jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS);

  await expect(firstAttempt).rejects.toThrow(/timed out/i);
  await expect(ensureConnection()).resolves.toBeUndefined();
});
