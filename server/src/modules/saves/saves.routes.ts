import { createPageSchema, timeCursorQuerySchema } from '../../common/pagination.js';
import { defineRoute } from '../../http/defineRoute.js';
import { deleteSave, findSavedCases } from './saves.repository.js';
import { caseReferenceSchema, savedCaseSchema } from './saves.schemas.js';
import { saveCase } from './saves.service.js';

export const saveRoutes = [
  defineRoute({
    operationId: 'listSavedCases',
    summary: 'List saved cases, newest first',
    method: 'get',
    path: '/saves',
    access: 'user',
    query: timeCursorQuerySchema,
    response: createPageSchema(savedCaseSchema),
    handler: ({ user, query }, { db }) => findSavedCases(db, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'saveCase',
    summary: 'Save a case; a repeat returns the same record',
    method: 'post',
    path: '/saves',
    access: 'user',
    body: caseReferenceSchema,
    response: savedCaseSchema,
    handler: ({ user, body }, { db }) => saveCase(db, user.id, body.caseId),
  }),
  defineRoute({
    operationId: 'unsaveCase',
    summary: 'Remove a save, if there is one',
    method: 'delete',
    path: '/saves/:caseId',
    access: 'user',
    params: caseReferenceSchema,
    handler: ({ user, params }, { db }) => deleteSave(db, user.id, params.caseId),
  }),
];
