import type { components } from './apiSchema';

export type ReceiptRequest = components['schemas']['ReceiptRequest'];

export interface Plan {
  /** The store's product identifier. */
  id: string;
  period: 'month' | 'year';
  /** In the currency of `priceLabel`. */
  price: number;
  /** The price as the store formats it. */
  priceLabel: string;
}

export interface Subscription {
  /** Opaque to the app. The server's `ReceiptVerifier` checks it. */
  receipt: string;
  /** ISO 8601. In the past for a lapsed subscription. */
  expiresAt: string;
}

/** What a store adapter implements in the app. Each call rejects when the store fails. */
export interface Billing {
  /** Empty when Premium is not on sale. */
  getPlans: () => Promise<Plan[]>;
  /** Resolves with null when the user cancels. */
  purchase: (planId: string) => Promise<Subscription | null>;
  /** Asks the store, which may prompt. Resolves with null if its account never subscribed. */
  restore: () => Promise<Subscription | null>;
  /** Like `restore`, but never prompts. */
  getStatus: () => Promise<Subscription | null>;
}

/** The locked action that opened the paywall. */
export type PaywallReason = 'trip_limit' | 'stop_limit' | 'add_to_trip' | 'auto_route' | 'surprise';
