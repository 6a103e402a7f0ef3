import { createPageSchema, timeCursorQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { caseSchema } from '../cases/cases.schemas.js';
import { decideComment } from './commentModeration.service.js';
import {
  caseQueueQuerySchema,
  queueCountsSchema,
  reportedCaseQuerySchema,
  reportedCaseSchema,
  reportedCommentSchema,
  suspendedUserSchema,
} from './moderation.schemas.js';
import {
  countQueueItems,
  findCasesByStatus,
  findReportedCases,
  findReportedComments,
} from './queues.repository.js';
import { findSuspendedUsers } from './suspensions.repository.js';
import { setSuspension } from './suspensions.service.js';

export const moderationRoutes = [
  defineRoute({
    operationId: 'getQueueCounts',
    summary: 'Count the items in each moderation queue',
    method: 'get',
    path: '/moderation/counts',
    access: 'moderator',
    response: queueCountsSchema,
    handler: (_input, { db }) => countQueueItems(db),
  }),
  defineRoute({
    operationId: 'listCasesByStatus',
    summary: 'List pending or unpublished cases, oldest first',
    method: 'get',
    path: '/moderation/cases',
    access: 'moderator',
    query: caseQueueQuerySchema,
    response: createPageSchema(caseSchema),
    handler: ({ query }, { db }) => findCasesByStatus(db, query),
  }),
  defineRoute({
    operationId: 'listReportedCases',
    summary: 'List reported cases, urgent first and then oldest first',
    method: 'get',
    path: '/moderation/reported-cases',
    access: 'moderator',
    query: reportedCaseQuerySchema,
    response: createPageSchema(reportedCaseSchema),
    handler: ({ query }, { db }) => findReportedCases(db, query.cursor),
  }),
  defineRoute({
    operationId: 'listReportedComments',
    summary: 'List reported and flagged comments, newest first',
    method: 'get',
    path: '/moderation/comments',
    access: 'moderator',
    query: timeCursorQuerySchema,
    response: createPageSchema(reportedCommentSchema),
    handler: ({ query }, { db }) => findReportedComments(db, query.cursor),
  }),
  defineRoute({
    operationId: 'hideComment',
    summary: 'Hide a comment from everyone but its author',
    method: 'post',
    path: '/moderation/comments/:id/hide',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => decideComment(db, user.id, params.id, 'hide_comment'),
  }),
  defineRoute({
    operationId: 'keepComment',
    summary: 'Show a comment and clear its reports',
    method: 'post',
    path: '/moderation/comments/:id/keep',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => decideComment(db, user.id, params.id, 'keep_comment'),
  }),
  defineRoute({
    operationId: 'listSuspendedUsers',
    summary: 'List suspended users, newest first',
    method: 'get',
    path: '/moderation/suspended-users',
    access: 'moderator',
    query: timeCursorQuerySchema,
    response: createPageSchema(suspendedUserSchema),
    handler: ({ query }, { db }) => findSuspendedUsers(db, query.cursor),
  }),
  defineRoute({
    operationId: 'suspendUser',
    summary: 'Stop a user from posting and reporting',
    method: 'post',
    path: '/moderation/users/:id/suspend',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => setSuspension(db, user.id, params.id, true),
  }),
  defineRoute({
    operationId: 'reinstateUser',
    summary: 'End a suspension',
    method: 'post',
    path: '/moderation/users/:id/reinstate',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => setSuspension(db, user.id, params.id, false),
  }),
];
