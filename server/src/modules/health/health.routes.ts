import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { pingDatabase } from './health.repository.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handler: async (_input, { db }) => {
      await pingDatabase(db);
      return { status: 'ok' as const };
    },
  }),
];
