import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createTextSchema } from '../../common/schemas.js';

const MAX_RECEIPT_LENGTH = 50_000;

export const receiptRequestSchema = nameSchema(
  'ReceiptRequest',
  z.object({
    receipt: createTextSchema(1, MAX_RECEIPT_LENGTH).describe('As the store issued it.'),
    intent: z
      .enum(['claim', 'refresh'])
      .describe(
        '`claim`, for a purchase or a restore, takes the subscription from any other account. `refresh`, for a renewal or a lapse, changes it only if the user holds it.',
      ),
  }),
);

export type ReceiptRequest = z.output<typeof receiptRequestSchema>;
