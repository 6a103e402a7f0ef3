import { createPageSchema, timeCursorQuerySchema } from '../../common/pagination.js';
import { defineRoute } from '../../http/defineRoute.js';
import { findFoundMarks } from './found.repository.js';
import { foundMarkInputSchema, foundMarkSchema } from './found.schemas.js';
import { markFound } from './found.service.js';

export const foundRoutes = [
  defineRoute({
    operationId: 'listFoundMarks',
    summary: 'List Found marks, newest first',
    method: 'get',
    path: '/found',
    access: 'user',
    query: timeCursorQuerySchema,
    response: createPageSchema(foundMarkSchema),
    handler: ({ user, query }, { db }) => findFoundMarks(db, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'markFound',
    summary: 'Mark a case Found from within 500 m; a repeat returns the first mark',
    method: 'post',
    path: '/found',
    access: 'user',
    body: foundMarkInputSchema,
    response: foundMarkSchema,
    handler: ({ user, body }, { db }) => markFound(db, user.id, body),
  }),
];
