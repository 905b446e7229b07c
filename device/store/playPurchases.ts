import { playBilling, type PlayPurchase, PURCHASE_STATES } from '@/modules/billing/playBilling';

import { assertResponseOk, ensureConnection } from './playConnection';
import { PRODUCT_ID } from './product';

type UnlockState = 'purchased' | 'pending' | 'absent';

export async function queryUnlockState(): Promise<UnlockState> {
  await ensureConnection();
  const { responseCode, purchases } = await playBilling.queryPurchases();
  assertResponseOk('queryPurchases', responseCode);
  return processPurchases(purchases);
}

/** Acknowledges a paid unlock, which Google Play would otherwise refund after three days. */
export async function processPurchases(purchases: PlayPurchase[]): Promise<UnlockState> {
  const paidUnlock = findUnlock(purchases, PURCHASE_STATES.purchased);
  if (!paidUnlock) return findUnlock(purchases, PURCHASE_STATES.pending) ? 'pending' : 'absent';

  // A failure must not withhold the unlock. The next launch or foreground acknowledges again.
  if (!paidUnlock.isAcknowledged) await playBilling.acknowledgePurchase(paidUnlock.purchaseToken);
  return 'purchased';
}

function findUnlock(purchases: PlayPurchase[], state: number): PlayPurchase | undefined {
  return purchases.find(
    (purchase) => purchase.productIds.includes(PRODUCT_ID) && purchase.purchaseState === state,
  );
}
