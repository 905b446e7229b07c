import { playBilling, type PurchasesResult, RESPONSE_CODES } from '@/modules/billing/playBilling';
import type { PurchaseOutcome } from '@/services/store';

import { processPurchases, queryUnlockState } from './playPurchases';
import { PRODUCT_ID } from './product';

/** Shows the payment sheet. Requires a connection and a successful `queryProduct`. */
export async function runBillingFlow(): Promise<PurchaseOutcome> {
  const { responseCode, purchases } = await launchAndWaitForResult();
  switch (responseCode) {
    case RESPONSE_CODES.ok: {
      const state = await processPurchases(purchases);
      return state === 'absent' ? 'failed' : state;
    }
    case RESPONSE_CODES.itemAlreadyOwned:
      // An unpaid pending purchase also counts as owned, and a paid one may need acknowledging.
      return (await queryUnlockState()) === 'pending' ? 'pending' : 'already_owned';
    case RESPONSE_CODES.userCancelled:
      return 'cancelled';
    case RESPONSE_CODES.networkError:
    case RESPONSE_CODES.serviceDisconnected:
    case RESPONSE_CODES.serviceUnavailable:
      throw new Error(`The billing flow failed with response code ${responseCode}.`);
    default:
      return 'failed';
  }
}

async function launchAndWaitForResult(): Promise<PurchasesResult> {
  // Subscribe first: the event may arrive before `launchBillingFlow` resolves.
  let subscription: { remove(): void } | undefined;
  const nextUpdate = new Promise<PurchasesResult>((resolve) => {
    subscription = playBilling.addListener('onPurchasesUpdated', resolve);
  });
  try {
    const responseCode = await playBilling.launchBillingFlow(PRODUCT_ID);
    // No event is guaranteed after a failed launch.
    return responseCode === RESPONSE_CODES.ok ? await nextUpdate : { responseCode, purchases: [] };
  } finally {
    subscription?.remove();
  }
}
