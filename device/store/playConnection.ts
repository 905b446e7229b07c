import { playBilling, RESPONSE_CODES } from '@/modules/billing/playBilling';
import { applyTimeout } from '@/stores/async';

/** Shorter than the callers' timeout, so that their next call starts a new attempt. */
export const CONNECTION_TIMEOUT_MS = 10_000;

let connection: Promise<void> | null = null;

/**
 * Shares one connection attempt among callers, and forgets it if it fails or times out. Once
 * connected, the billing client reconnects by itself.
 */
export function ensureConnection(): Promise<void> {
  connection ??= startConnection().catch((error: unknown) => {
    connection = null;
    throw error;
  });
  return connection;
}

export function assertResponseOk(operation: string, responseCode: number): void {
  if (responseCode !== RESPONSE_CODES.ok) {
    throw new Error(`${operation} failed with response code ${responseCode}.`);
  }
}

async function startConnection(): Promise<void> {
  const responseCode = await applyTimeout(playBilling.startConnection(), CONNECTION_TIMEOUT_MS);
  assertResponseOk('startConnection', responseCode);
}
