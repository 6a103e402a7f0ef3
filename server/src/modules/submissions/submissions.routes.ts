import { createPageSchema, timeCursorQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { caseSchema } from '../cases/cases.schemas.js';
import { findDuplicateCases } from './duplicates.repository.js';
import {
  caseFormSchema,
  duplicateCaseSchema,
  duplicateQuerySchema,
  newSubmissionSchema,
  submissionPageSchema,
} from './submissions.schemas.js';
import {
  editSubmission,
  listSubmissions,
  submitCase,
  withdrawSubmission,
} from './submissions.service.js';

export const submissionRoutes = [
  defineRoute({
    operationId: 'listSubmissions',
    summary: "List the signed-in user's cases of every status, newest first",
    method: 'get',
    path: '/submissions',
    access: 'user',
    query: timeCursorQuerySchema,
    response: submissionPageSchema,
    handler: ({ user, query }, { db }) => listSubmissions(db, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'listDuplicateCases',
    summary: 'List cases with the same title within 200 m',
    method: 'get',
    path: '/cases/duplicates',
    access: 'user',
    query: duplicateQuerySchema,
    response: createPageSchema(duplicateCaseSchema),
    handler: async ({ user, query }, { db }) => ({
      items: await findDuplicateCases(db, query, user.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'submitCase',
    summary: 'Submit a case for review; a repeat with the same id makes no second record',
    method: 'post',
    path: '/cases',
    access: 'user',
    body: newSubmissionSchema,
    response: caseSchema,
    status: 201,
    handler: ({ user, body }, { db }) => submitCase(db, user.id, body),
  }),
  defineRoute({
    operationId: 'editSubmission',
    summary: "Edit one's own pending case, or edit and resend a rejected one",
    method: 'put',
    path: '/cases/:id',
    access: 'user',
    params: idParamsSchema,
    body: caseFormSchema,
    response: caseSchema,
    handler: ({ user, params, body }, { db }) => editSubmission(db, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'withdrawSubmission',
    summary: "Delete one's own pending or rejected case",
    method: 'delete',
    path: '/cases/:id',
    access: 'user',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => withdrawSubmission(db, user.id, params.id),
  }),
];
