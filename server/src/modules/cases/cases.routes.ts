import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { caseSchema } from './cases.schemas.js';
import { getVisibleCase } from './cases.service.js';

export const caseRoutes = [
  defineRoute({
    operationId: 'getCase',
    summary: 'Get a case in full',
    method: 'get',
    path: '/cases/:id',
    access: 'public',
    params: idParamsSchema,
    response: caseSchema,
    handler: ({ params, user }, { db }) => getVisibleCase(db, params.id, user),
  }),
];
