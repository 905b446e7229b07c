// The two native billing modules. By default the product is for sale and not owned.
import { createEventSource } from './eventSource';

/** `BillingClient.BillingResponseCode`. */
export const PLAY_CODES = {
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

export const billingEvents = createEventSource();

const addListener = (_name, listener) => billingEvents.addListener(listener);

export const storeKit = {
  getDisplayPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  getTransactions: jest.fn(),
  finishTransaction: jest.fn(),
  syncTransactions: jest.fn(),
  addListener,
};

export const playBilling = {
  startConnection: jest.fn(),
  queryProduct: jest.fn(),
  launchBillingFlow: jest.fn(),
  queryPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  addListener,
};

export function resetBilling() {
  storeKit.getDisplayPrice.mockReset().mockResolvedValue('£4.99');
  storeKit.purchaseProduct.mockReset();
  storeKit.getTransactions.mockReset().mockResolvedValue([]);
  storeKit.finishTransaction.mockReset().mockResolvedValue(undefined);
  storeKit.syncTransactions.mockReset().mockResolvedValue('success');

  const responseCode = PLAY_CODES.OK;
  playBilling.startConnection.mockReset().mockResolvedValue(responseCode);
  playBilling.queryProduct.mockReset().mockResolvedValue({ responseCode, formattedPrice: '£4.99' });
  playBilling.launchBillingFlow.mockReset();
  playBilling.queryPurchases.mockReset().mockResolvedValue({ responseCode, purchases: [] });
  playBilling.acknowledgePurchase.mockReset().mockResolvedValue(responseCode);
}
