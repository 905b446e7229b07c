import { deviceStore } from '@/device/store';

import { billingEvents, storeKit } from './fakes/billing';

const VERIFIED = { id: '1', isVerified: true, isRevoked: false };
const UNVERIFIED = { id: '2', isVerified: false, isRevoked: false };
const REVOKED = { id: '3', isVerified: true, isRevoked: true };

describe('getPrice', () => {
  test('returns the localized price of the unlock', async () => {
    expect(await deviceStore.getPrice()).toBe('£4.99');
    expect(storeKit.getDisplayPrice).toHaveBeenCalledWith('app.fallow.journal.unlock');
  });

  test('rejects when the product is not listed', async () => {
    storeKit.getDisplayPrice.mockResolvedValue(null);
    await expect(deviceStore.getPrice()).rejects.toThrow('does not list');
  });

  test('rejects when StoreKit throws', async () => {
    storeKit.getDisplayPrice.mockRejectedValue(new Error('networkError'));
    await expect(deviceStore.getPrice()).rejects.toThrow('networkError');
  });
});

describe('buy', () => {
  test('finishes a verified purchase', async () => {
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction: VERIFIED });
    expect(await deviceStore.buy()).toBe('purchased');
    expect(storeKit.finishTransaction).toHaveBeenCalledWith(VERIFIED.id);
  });

  test('fails an unverified purchase and leaves it unfinished', async () => {
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction: UNVERIFIED });
    expect(await deviceStore.buy()).toBe('failed');
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['otherError', 'failed'],
  ])('reports status %s as %s', async (status, expected) => {
    storeKit.purchaseProduct.mockResolvedValue({ status });
    expect(await deviceStore.buy()).toBe(expected);
  });

  test.each(['networkError', 'productNotFound'])('rejects on status %s', async (status) => {
    storeKit.purchaseProduct.mockResolvedValue({ status });
    await expect(deviceStore.buy()).rejects.toThrow(status);
  });

  test('shows no payment sheet to an owner', async () => {
    storeKit.getTransactions.mockResolvedValue([VERIFIED]);
    expect(await deviceStore.buy()).toBe('already_owned');
    expect(storeKit.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test.each(['success', 'userCancelled', 'networkError', 'otherError'])(
    'finds a purchase after sync status %s',
    async (status) => {
      storeKit.syncTransactions.mockResolvedValue(status);
      storeKit.getTransactions.mockResolvedValue([VERIFIED]);
      expect(await deviceStore.restore()).toBe(true);
    },
  );

  test.each(['success', 'userCancelled'])('finds nothing after sync status %s', async (status) => {
    storeKit.syncTransactions.mockResolvedValue(status);
    expect(await deviceStore.restore()).toBe(false);
  });

  test.each(['networkError', 'otherError'])('rejects after sync status %s', async (status) => {
    storeKit.syncTransactions.mockResolvedValue(status);
    await expect(deviceStore.restore()).rejects.toThrow(status);
  });
});

describe('checkEntitlement', () => {
  test.each([
    ['owned', 'a purchase', [VERIFIED]],
    ['owned', 'a purchase beside a refunded one', [REVOKED, VERIFIED]],
    ['revoked', 'a refund', [REVOKED]],
    ['unknown', 'no transaction', []],
    ['unknown', 'an unverified purchase', [UNVERIFIED]],
    ['unknown', 'an unverified refund', [{ ...REVOKED, isVerified: false }]],
  ])('is %s for %s', async (expected, _name, transactions) => {
    storeKit.getTransactions.mockResolvedValue(transactions);
    expect(await deviceStore.checkEntitlement()).toBe(expected);
  });

  test('finishes a purchase that was approved outside the app', async () => {
    storeKit.getTransactions.mockResolvedValue([VERIFIED]);
    await deviceStore.checkEntitlement();
    expect(storeKit.finishTransaction).toHaveBeenCalledWith(VERIFIED.id);
  });

  test('never prompts for a sign-in', async () => {
    await deviceStore.checkEntitlement();
    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });
});

test('an entitlement listener receives transaction updates until it is removed', () => {
  const listener = jest.fn();
  const unsubscribe = deviceStore.addEntitlementListener(listener);
  billingEvents.emit({});
  unsubscribe();
  billingEvents.emit({});
  expect(listener).toHaveBeenCalledTimes(1);
});
