import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { caseSchema } from '../cases/cases.schemas.js';
import {
  caseDraftSchema,
  caseDraftSummarySchema,
  draftListQuerySchema,
  draftPublicationSchema,
} from './drafts.schemas.js';
import { discardDraft, getDraft, listDrafts, publishDraft } from './drafts.service.js';

export const draftRoutes = [
  defineRoute({
    operationId: 'listDrafts',
    summary: 'List or search the imported drafts, in order of import',
    method: 'get',
    path: '/moderation/drafts',
    access: 'moderator',
    query: draftListQuerySchema,
    response: createPageSchema(caseDraftSummarySchema),
    handler: ({ query }, { db }) => listDrafts(db, query),
  }),
  defineRoute({
    operationId: 'getDraft',
    summary: 'Get an imported draft and its possible duplicates',
    method: 'get',
    path: '/moderation/drafts/:id',
    access: 'moderator',
    params: idParamsSchema,
    response: caseDraftSchema,
    handler: ({ params }, { db }) => getDraft(db, params.id),
  }),
  defineRoute({
    operationId: 'discardDraft',
    summary: 'Discard a draft, which later imports then count as a duplicate',
    method: 'delete',
    path: '/moderation/drafts/:id',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => discardDraft(db, user.id, params.id),
  }),
  defineRoute({
    operationId: 'publishDraft',
    summary: 'Publish a draft from the completed case form',
    method: 'post',
    path: '/moderation/drafts/:id/publish',
    access: 'moderator',
    params: idParamsSchema,
    body: draftPublicationSchema,
    response: caseSchema,
    status: 201,
    handler: ({ user, params, body }, { db }) => publishDraft(db, user.id, params.id, body),
  }),
];
