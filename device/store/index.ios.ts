import { storeKit, type StoreKitTransaction } from '@/modules/billing/storeKit';
import type { Entitlement, Store } from '@/services/store';

import { PRODUCT_ID } from './product';

export const deviceStore: Store = {
  async getPrice() {
    const price = await storeKit.getDisplayPrice(PRODUCT_ID);
    if (price === null) throw new Error(`The App Store does not list product ${PRODUCT_ID}.`);
    return price;
  },

  async buy() {
    // StoreKit has no result for an owned product: it would show the payment sheet again.
    if ((await checkEntitlement()) === 'owned') return 'already_owned';

    const result = await storeKit.purchaseProduct(PRODUCT_ID);
    switch (result.status) {
      case 'success': {
        const entitlement = await processTransactions([result.transaction]);
        return entitlement === 'owned' ? 'purchased' : 'failed';
      }
      case 'pending':
        return 'pending';
      case 'userCancelled':
        return 'cancelled';
      case 'otherError':
        return 'failed';
      case 'networkError':
      case 'productNotFound':
        throw new Error(`purchaseProduct failed with status ${result.status}.`);
    }
  },

  async restore() {
    const status = await storeKit.syncTransactions();
    // The device may hold the transaction even if the sync failed.
    if ((await checkEntitlement()) === 'owned') return true;
    if (status === 'success' || status === 'userCancelled') return false;
    throw new Error(`syncTransactions failed with status ${status}.`);
  },

  checkEntitlement,

  addEntitlementListener(listener) {
    const subscription = storeKit.addListener('onTransactionUpdated', () => listener());
    return () => subscription.remove();
  },
};

async function checkEntitlement(): Promise<Entitlement> {
  return processTransactions(await storeKit.getTransactions(PRODUCT_ID));
}

/**
 * Finishes the verified transactions and returns the entitlement that they prove. Finishing before
 * the unlock is saved is safe: a finished non-consumable stays in the current entitlements.
 */
async function processTransactions(transactions: StoreKitTransaction[]): Promise<Entitlement> {
  const verified = transactions.filter((transaction) => transaction.isVerified);
  if (verified.length === 0) return 'unknown';

  await Promise.all(verified.map((transaction) => storeKit.finishTransaction(transaction.id)));
  return verified.every((transaction) => transaction.isRevoked) ? 'revoked' : 'owned';
}
