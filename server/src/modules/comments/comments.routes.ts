import { timeCursorQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { commentPageSchema, commentSchema, newCommentSchema } from './comments.schemas.js';
import { deleteOwnComment, listComments, postComment } from './comments.service.js';

export const commentRoutes = [
  defineRoute({
    operationId: 'listComments',
    summary: 'List the comments on a case, newest first, without those of blocked users',
    method: 'get',
    path: '/cases/:id/comments',
    access: 'public',
    params: idParamsSchema,
    query: timeCursorQuerySchema,
    response: commentPageSchema,
    handler: ({ params, user, query }, { db }) => listComments(db, params.id, user, query.cursor),
  }),
  defineRoute({
    operationId: 'postComment',
    summary: 'Comment on a case; a repeat with the same id returns the same record',
    method: 'post',
    path: '/cases/:id/comments',
    access: 'user',
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
    status: 201,
    handler: ({ user, params, body }, dependencies) =>
      postComment(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteComment',
    summary: "Delete one's own comment",
    method: 'delete',
    path: '/comments/:id',
    access: 'user',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => deleteOwnComment(db, user.id, params.id),
  }),
];
