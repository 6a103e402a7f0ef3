import { defineRoute } from '../../http/defineRoute.js';
import { userSchema } from '../users/users.schemas.js';
import { receiptRequestSchema } from './premium.schemas.js';
import { redeemReceipt } from './premium.service.js';

export const premiumRoutes = [
  defineRoute({
    operationId: 'redeemReceipt',
    summary: 'Apply a store receipt to the signed-in user',
    method: 'post',
    path: '/premium/receipts',
    access: 'user',
    body: receiptRequestSchema,
    response: userSchema,
    handler: ({ user, body }, dependencies) => redeemReceipt(dependencies, user.id, body),
  }),
];
