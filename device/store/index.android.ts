import { playBilling, RESPONSE_CODES } from '@/modules/billing/playBilling';
import type { Store } from '@/services/store';

import { runBillingFlow } from './playBillingFlow';
import { assertResponseOk, ensureConnection } from './playConnection';
import { queryUnlockState } from './playPurchases';
import { PRODUCT_ID } from './product';

export const deviceStore: Store = {
  getPrice: queryPrice,

  async buy() {
    // Refreshes the product details that the flow uses, since stale ones can make it fail.
    await queryPrice();
    return runBillingFlow();
  },

  restore: isUnlockPurchased,

  // Never `revoked`: Google Play only omits a refunded purchase, as it does for another account.
  async checkEntitlement() {
    return (await isUnlockPurchased()) ? 'owned' : 'unknown';
  },

  addEntitlementListener(listener) {
    const subscription = playBilling.addListener('onPurchasesUpdated', ({ responseCode }) => {
      if (responseCode === RESPONSE_CODES.ok) listener();
    });
    return () => subscription.remove();
  },
};

async function queryPrice(): Promise<string> {
  await ensureConnection();
  const { responseCode, formattedPrice } = await playBilling.queryProduct(PRODUCT_ID);
  assertResponseOk('queryProduct', responseCode);
  if (!formattedPrice) throw new Error(`Google Play does not list product ${PRODUCT_ID}.`);
  return formattedPrice;
}

async function isUnlockPurchased(): Promise<boolean> {
  return (await queryUnlockState()) === 'purchased';
}
