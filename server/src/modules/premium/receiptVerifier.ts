export interface Subscription {
  /** The store's identifier, which stays the same across renewals and restores. */
  id: string;
  /** In the past for a lapsed subscription. */
  expiresAt: Date;
}

/** What a store adapter implements on the server. */
export interface ReceiptVerifier {
  /** Returns the subscription's current state, or undefined if `receipt` is not valid. */
  verifyReceipt(receipt: string): Promise<Subscription | undefined>;
}

/** No store is connected, so no receipt is valid. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(undefined),
};
