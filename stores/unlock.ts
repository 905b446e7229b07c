import type { PurchaseOutcome } from '@/services/store';

import { applyTimeout } from './async';
import { readClock } from './clock';
import { getProfile, updateProfile, useProfile } from './profile';
import { getServices } from './services';

/** Applies to silent requests only: the participant may keep a store sheet open for any time. */
const STORE_TIMEOUT_MS = 15_000;

export type UnlockResult =
  | Exclude<PurchaseOutcome, 'purchased' | 'already_owned'>
  | 'unlocked'
  | 'not_found'
  | 'unavailable';

export function useIsUnlocked(): boolean {
  return useProfile()?.unlocked ?? false;
}

function saveUnlockState(unlocked: boolean): Promise<void> {
  return updateProfile({ unlocked, unlockCheckedAt: readClock().timestamp });
}

/** Resolves to null when the store is unavailable. */
export function fetchPrice(): Promise<string | null> {
  return applyTimeout(getServices().store.getPrice(), STORE_TIMEOUT_MS).catch(() => null);
}

export async function buyUnlock(): Promise<UnlockResult> {
  const { store } = getServices();
  const outcome = await store.buy().catch(() => 'unavailable' as const);
  if (outcome !== 'purchased' && outcome !== 'already_owned') return outcome;
  await saveUnlockState(true);
  return 'unlocked';
}

export async function restoreUnlock(): Promise<UnlockResult> {
  const { store } = getServices();
  const isOwned = await store.restore().catch(() => null);
  if (isOwned === null) return 'unavailable';
  if (!isOwned) return 'not_found';
  await saveUnlockState(true);
  return 'unlocked';
}

/** An unavailable store or an `unknown` answer keeps the last known state. */
export async function syncUnlockState(): Promise<void> {
  const request = applyTimeout(getServices().store.checkEntitlement(), STORE_TIMEOUT_MS);
  const entitlement = await request.catch(() => 'unknown' as const);
  if (entitlement !== 'unknown' && getProfile()) await saveUnlockState(entitlement === 'owned');
}
