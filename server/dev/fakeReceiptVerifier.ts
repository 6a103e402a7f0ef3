import { timestampInputSchema } from '../src/common/schemas.js';
import type { ReceiptVerifier, Subscription } from '../src/modules/premium/receiptVerifier.js';

const RECEIPT_PATTERN = /^fake:([\w-]{1,100}):(.+)$/;

/** Accepts the receipts of the app's fake Billing: `fake:<subscription id>:<ISO 8601 expiry>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(parseFakeReceipt(receipt)),
};

function parseFakeReceipt(receipt: string): Subscription | undefined {
  const [, id, expiry] = RECEIPT_PATTERN.exec(receipt) ?? [];
  const expiresAt = timestampInputSchema.safeParse(expiry).data;
  return id && expiresAt ? { id, expiresAt } : undefined;
}
