import { getProfile, saveValues } from '@/stores/profile';
import { buyUnlock, fetchPrice, restoreUnlock, syncUnlockState } from '@/stores/unlock';

import { foregroundApp, launchApp, waitUntilIdle } from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';
import { buildProfile, FAMILY } from '../support/records';

const ONE_HOUR_MS = 3_600_000;
const STORE_ERROR = new Error('The store is unreachable');

async function launchWithUnlock(unlocked) {
  const { store } = await launchApp({ profile: [buildProfile({ unlocked })] });
  return store;
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

describe('buyUnlock', () => {
  test.each([
    ['purchased', 'unlocked', true],
    ['already_owned', 'unlocked', true],
    ['pending', 'pending', false],
    ['cancelled', 'cancelled', false],
    ['failed', 'failed', false],
  ])('reports the outcome %s as %s', async (outcome, expectedResult, unlocked) => {
    const store = await launchWithUnlock(false);
    store.buy.mockResolvedValue(outcome);

    expect(await buyUnlock()).toBe(expectedResult);
    expect(getProfile().unlocked).toBe(unlocked);
  });
});

describe('restoreUnlock', () => {
  test('unlocks when the purchase is found', async () => {
    const store = await launchWithUnlock(false);
    store.restore.mockResolvedValue(true);

    expect(await restoreUnlock()).toBe('unlocked');
    expect(getProfile()).toMatchObject({
      unlocked: true,
      unlockCheckedAt: '2027-03-09T12:00:00.000Z',
    });
  });

  test('does not lock when no purchase is found', async () => {
    const store = await launchWithUnlock(true);
    store.restore.mockResolvedValue(false);

    expect(await restoreUnlock()).toBe('not_found');
    expect(getProfile().unlocked).toBe(true);
  });
});

describe.each([
  ['buy', buyUnlock, 'purchased'],
  ['restore', restoreUnlock, true],
])('a request to %s', (methodName, requestUnlock, successValue) => {
  test('reports an unreachable store', async () => {
    const store = await launchWithUnlock(false);
    store[methodName].mockRejectedValue(STORE_ERROR);

    expect(await requestUnlock()).toBe('unavailable');
  });

  test('never times out while the store sheet is open', async () => {
    const store = await launchWithUnlock(false);
    store[methodName].mockReturnValue(resolveAfter(ONE_HOUR_MS, successValue));

    const result = requestUnlock();
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(await result).toBe('unlocked');
  });
});

describe('fetchPrice', () => {
  test.each([
    [14_999, '€8,99'],
    [15_001, null],
  ])('with an answer after %i ms resolves to %p', async (delayMs, expectedPrice) => {
    const store = await launchWithUnlock(false);
    store.getPrice.mockReturnValue(resolveAfter(delayMs, '€8,99'));

    const price = fetchPrice();
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(await price).toBe(expectedPrice);
  });

  test('resolves to null when the store is unreachable', async () => {
    const store = await launchWithUnlock(false);
    store.getPrice.mockRejectedValue(STORE_ERROR);

    expect(await fetchPrice()).toBeNull();
  });
});

describe('the entitlement check', () => {
  test.each([
    { entitlement: 'owned', initial: false, expected: true },
    { entitlement: 'revoked', initial: true, expected: false },
    { entitlement: 'unknown', initial: true, expected: true },
    { entitlement: 'unknown', initial: false, expected: false },
  ])(
    'on $entitlement takes unlocked from $initial to $expected',
    async ({ entitlement, initial, expected }) => {
      const store = await launchWithUnlock(initial);
      store.checkEntitlement.mockResolvedValue(entitlement);

      await foregroundApp();

      expect(getProfile().unlocked).toBe(expected);
    },
  );

  test.each([
    ['is unreachable', () => Promise.reject(STORE_ERROR)],
    ['gives no answer in 15 s', () => new Promise(() => {})],
  ])('keeps the last known state when the store %s', async (_description, checkEntitlement) => {
    const store = await launchWithUnlock(true);
    store.checkEntitlement.mockImplementation(checkEntitlement);

    await Promise.all([syncUnlockState(), jest.advanceTimersByTimeAsync(15_000)]);

    expect(getProfile()).toMatchObject({ unlocked: true, unlockCheckedAt: null });
  });

  test('unlocks when a pending purchase is approved', async () => {
    const store = await launchWithUnlock(false);
    store.checkEntitlement.mockResolvedValue('owned');

    store.emitEntitlementChange();
    await waitUntilIdle();

    expect(getProfile().unlocked).toBe(true);
  });

  test('unlocks a reinstalled app as soon as onboarding ends', async () => {
    const { store } = await launchApp(EMPTY_DATASET);
    store.checkEntitlement.mockResolvedValue('owned');

    await saveValues({ values: [FAMILY], intention: '' });
    await waitUntilIdle();

    expect(getProfile().unlocked).toBe(true);
  });
});
