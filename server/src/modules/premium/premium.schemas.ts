import { z } from 'zod';
import { createTextSchema } from '../../common/schemas.js';

const MAX_RECEIPT_LENGTH = 50_000;

export const receiptRequestSchema = z.object({
  receipt: createTextSchema(1, MAX_RECEIPT_LENGTH).describe('As the store issued it.'),
});
