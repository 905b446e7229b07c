import type { Unsubscribe } from './appEvents';

export type PurchaseOutcome = 'purchased' | 'already_owned' | 'pending' | 'cancelled' | 'failed';

/** `revoked` requires positive evidence from the store; an empty answer is `unknown`. */
export type Entitlement = 'owned' | 'revoked' | 'unknown';

/** Billing for the one-time unlock. Every async method rejects when the store is unreachable. */
export interface Store {
  /** The localized price. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** Resolves to whether the unlock was found. May prompt for a sign-in. */
  restore(): Promise<boolean>;
  /** Never prompts. */
  checkEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when a purchase changes outside `buy`, such as an approval or a refund. */
  addEntitlementListener(listener: () => void): Unsubscribe;
}
