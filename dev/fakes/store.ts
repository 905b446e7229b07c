import type { PurchaseOutcome, Store } from '@/services/store';

import { updateDevSettings, useDevSettings } from '@/dev/settings';

/** Rejects or stays pending if the settings say so, and otherwise resolves to the set outcome. */
function contactStore(): Promise<PurchaseOutcome> {
  const { storeOutcome } = useDevSettings.getState();
  if (storeOutcome === 'unresponsive') return new Promise(() => {});
  if (storeOutcome === 'unreachable' || globalThis.navigator.onLine === false) {
    return Promise.reject(new Error('The fake store is unreachable'));
  }
  return Promise.resolve(storeOutcome);
}

export const fakeStore: Store = {
  getPrice: () => contactStore().then(() => '$9.99'),
  async buy() {
    const outcome = await contactStore();
    if (outcome === 'purchased') await updateDevSettings({ storeAccount: 'restorable' });
    return outcome;
  },
  async restore() {
    await contactStore();
    return ['restorable', 'owned'].includes(useDevSettings.getState().storeAccount);
  },
  async checkEntitlement() {
    await contactStore();
    const { storeAccount } = useDevSettings.getState();
    return storeAccount === 'owned' || storeAccount === 'revoked' ? storeAccount : 'unknown';
  },
  addEntitlementListener: (listener) =>
    useDevSettings.subscribe((settings, previous) => {
      if (settings.storeAccount !== previous.storeAccount) listener();
    }),
};
