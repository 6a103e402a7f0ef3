import { defineRoute } from '../../http/defineRoute.js';
import { userSchema, userUpdateSchema } from './users.schemas.js';
import { deleteAccount, renameUser } from './users.service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    access: 'user',
    response: userSchema,
    handler: ({ user }) => Promise.resolve(user),
  }),
  defineRoute({
    operationId: 'updateCurrentUser',
    summary: 'Change the display name',
    method: 'patch',
    path: '/me',
    access: 'user',
    body: userUpdateSchema,
    response: userSchema,
    handler: ({ user, body }, { db }) => renameUser(db, user.id, body.displayName),
  }),
  defineRoute({
    operationId: 'deleteCurrentUser',
    summary: 'Delete the account and its data, except cases that were approved',
    method: 'delete',
    path: '/me',
    access: 'user',
    handler: ({ user }, dependencies) => deleteAccount(dependencies, user.id),
  }),
];
