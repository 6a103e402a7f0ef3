import { createPageSchema, timeCursorQuerySchema } from '../../common/pagination.js';
import { defineRoute } from '../../http/defineRoute.js';
import { deleteBlock, findBlockedUsers } from './blocks.repository.js';
import { blockedUserSchema, userReferenceSchema } from './blocks.schemas.js';
import { blockUser } from './blocks.service.js';

export const blockRoutes = [
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List blocked users, newest first',
    method: 'get',
    path: '/blocks',
    access: 'user',
    query: timeCursorQuerySchema,
    response: createPageSchema(blockedUserSchema),
    handler: ({ user, query }, { db }) => findBlockedUsers(db, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: "Hide a user's comments from the caller",
    method: 'post',
    path: '/blocks',
    access: 'user',
    body: userReferenceSchema,
    handler: ({ user, body }, { db }) => blockUser(db, user.id, body.userId),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: 'Remove a block, if there is one',
    method: 'delete',
    path: '/blocks/:userId',
    access: 'user',
    params: userReferenceSchema,
    handler: ({ user, params }, { db }) => deleteBlock(db, user.id, params.userId),
  }),
];
