import { deviceStore } from '@/device/store';

import { billingEvents, PLAY_CODES, playBilling } from './fakes/billing';

const PAID = {
  productIds: ['app.fallow.journal.unlock'],
  purchaseState: 1,
  purchaseToken: 'token',
  isAcknowledged: false,
};
const PENDING = { ...PAID, purchaseState: 2 };

function setPurchases(purchases, responseCode = PLAY_CODES.OK) {
  playBilling.queryPurchases.mockResolvedValue({ responseCode, purchases });
}

function setSheetResult(responseCode, purchases = []) {
  playBilling.launchBillingFlow.mockImplementation(async () => {
    billingEvents.emit({ responseCode, purchases });
    return PLAY_CODES.OK;
  });
}

function setLaunchResult(responseCode) {
  playBilling.launchBillingFlow.mockResolvedValue(responseCode);
}

describe('getPrice', () => {
  test('returns the formatted price', async () => {
    expect(await deviceStore.getPrice()).toBe('£4.99');
  });

  test.each([
    ['OK', 'does not list'],
    ['NETWORK_ERROR', 'response code 12'],
  ])('rejects on %s with no product', async (codeName, expectedMessage) => {
    const responseCode = PLAY_CODES[codeName];
    playBilling.queryProduct.mockResolvedValue({ responseCode, formattedPrice: null });
    await expect(deviceStore.getPrice()).rejects.toThrow(expectedMessage);
  });
});

describe('buy', () => {
  test('acknowledges a paid purchase', async () => {
    setSheetResult(PLAY_CODES.OK, [PAID]);
    expect(await deviceStore.buy()).toBe('purchased');
    expect(playBilling.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('succeeds even if the acknowledgement fails', async () => {
    setSheetResult(PLAY_CODES.OK, [PAID]);
    playBilling.acknowledgePurchase.mockResolvedValue(PLAY_CODES.NETWORK_ERROR);
    expect(await deviceStore.buy()).toBe('purchased');
  });

  test('does not acknowledge a pending purchase', async () => {
    setSheetResult(PLAY_CODES.OK, [PENDING]);
    expect(await deviceStore.buy()).toBe('pending');
    expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('fails on OK with no purchase', async () => {
    setSheetResult(PLAY_CODES.OK);
    expect(await deviceStore.buy()).toBe('failed');
  });

  test('stays pending when the already owned purchase is unpaid', async () => {
    setSheetResult(PLAY_CODES.ITEM_ALREADY_OWNED);
    setPurchases([PENDING]);
    expect(await deviceStore.buy()).toBe('pending');
  });

  test('removes its listener when the launch throws', async () => {
    playBilling.launchBillingFlow.mockRejectedValue(new Error('MissingActivity'));
    await expect(deviceStore.buy()).rejects.toThrow('MissingActivity');
    expect(billingEvents.countListeners()).toBe(0);
  });

  describe.each([
    ['the payment sheet', setSheetResult],
    ['the launch', setLaunchResult],
  ])('given an error from %s', (_name, setResult) => {
    test.each([
      ['ITEM_ALREADY_OWNED', 'already_owned'],
      ['USER_CANCELED', 'cancelled'],
      ['BILLING_UNAVAILABLE', 'failed'],
      ['DEVELOPER_ERROR', 'failed'],
      ['ERROR', 'failed'],
      ['FEATURE_NOT_SUPPORTED', 'failed'],
      ['ITEM_UNAVAILABLE', 'failed'],
    ])('reports %s as %s', async (codeName, expected) => {
      setResult(PLAY_CODES[codeName]);
      expect(await deviceStore.buy()).toBe(expected);
    });

    test.each(['NETWORK_ERROR', 'SERVICE_DISCONNECTED', 'SERVICE_UNAVAILABLE'])(
      'rejects on %s',
      async (codeName) => {
        setResult(PLAY_CODES[codeName]);
        await expect(deviceStore.buy()).rejects.toThrow(`response code ${PLAY_CODES[codeName]}`);
      },
    );
  });
});

describe.each([
  ['checkEntitlement', 'owned', 'unknown'],
  ['restore', true, false],
])('%s', (methodName, foundResult, notFoundResult) => {
  test('finds and acknowledges a purchase that was paid while the app was closed', async () => {
    setPurchases([PAID]);
    expect(await deviceStore[methodName]()).toBe(foundResult);
    expect(playBilling.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('does not acknowledge twice', async () => {
    setPurchases([{ ...PAID, isAcknowledged: true }]);
    expect(await deviceStore[methodName]()).toBe(foundResult);
    expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test.each([
    ['an empty list', []],
    ['a pending purchase', [PENDING]],
    ['an unspecified state', [{ ...PAID, purchaseState: 0 }]],
    ['another product', [{ ...PAID, productIds: ['other'] }]],
  ])('finds nothing in %s', async (_name, purchases) => {
    setPurchases(purchases);
    expect(await deviceStore[methodName]()).toBe(notFoundResult);
  });

  test('rejects when the query fails', async () => {
    setPurchases([], PLAY_CODES.SERVICE_UNAVAILABLE);
    await expect(deviceStore[methodName]()).rejects.toThrow('queryPurchases failed');
  });
});

test('an entitlement listener receives successful updates until it is removed', () => {
  const listener = jest.fn();
  const unsubscribe = deviceStore.addEntitlementListener(listener);
  billingEvents.emit({ responseCode: PLAY_CODES.USER_CANCELED, purchases: [] });
  billingEvents.emit({ responseCode: PLAY_CODES.OK, purchases: [PAID] });
  unsubscribe();
  billingEvents.emit({ responseCode: PLAY_CODES.OK, purchases: [PAID] });
  expect(listener).toHaveBeenCalledTimes(1);
});
