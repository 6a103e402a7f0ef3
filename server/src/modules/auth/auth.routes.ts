import { getClientSubnet } from '../../common/subnet.js';
import { getBearerToken } from '../../http/authentication.js';
import { defineRoute } from '../../http/defineRoute.js';
import { codeRequestSchema, credentialsSchema, signInResultSchema } from './auth.schemas.js';
import { revokeToken } from './sessions.service.js';
import { requestSignInCode, verifySignInCode } from './signIn.service.js';

export const authRoutes = [
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'Email a six-digit sign-in code',
    method: 'post',
    path: '/auth/request-code',
    access: 'public',
    body: codeRequestSchema,
    handler: ({ body, request }, dependencies) =>
      requestSignInCode(dependencies, body.email, getClientSubnet(request.ip)),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a bearer token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: credentialsSchema,
    response: signInResultSchema,
    handler: ({ body }, dependencies) => verifySignInCode(dependencies, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the bearer token',
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    handler: async ({ request }, { db }) => {
      const token = getBearerToken(request);
      if (token) await revokeToken(db, token);
    },
  }),
];
