import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createApp } from '../../src/app.js';
import { nameSchema } from '../../src/common/namedSchemas.js';
import { defineRoute } from '../../src/http/defineRoute.js';
import { generateOpenApiJson } from '../../src/http/openApi.js';
import { routes } from '../../src/routes.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

function createTestRoute(overrides) {
  return defineRoute({
    operationId: 'getExample',
    summary: 'Example',
    method: 'get',
    path: '/example',
    access: 'public',
    response: z.object({ role: z.string().optional() }),
    handler: async ({ user }) => ({ ...user }),
    ...overrides,
  });
}

function generateDocument(overrides) {
  return JSON.parse(generateOpenApiJson([createTestRoute(overrides)]));
}

const testRoutes = [
  ...['public', 'user', 'moderator'].map((access) =>
    createTestRoute({ path: `/${access}`, access }),
  ),
  createTestRoute({ path: '/failure', handler: () => Promise.reject(new Error('internal cause')) }),
];
const { api, db } = await setUpTestServer({
  settings: { LOG_LEVEL: 'silent' },
  createApp: (dependencies) => createApp(dependencies, testRoutes),
});

describe('defineRoute', () => {
  it.each([
    ['public', 'anonymous', 200],
    ['user', 'anonymous', 401],
    ['user', 'user', 200],
    ['moderator', 'anonymous', 401],
    ['moderator', 'user', 403],
    ['moderator', 'moderator', 200],
  ])('with access %s answers %s with %i', async (access, role, expectedStatus) => {
    const headers = role === 'anonymous' ? {} : (await createTestUser(db, { role })).headers;

    const response = await api.get(`/${access}`).set(headers);

    expect(response.status).toBe(expectedStatus);
  });

  it('treats an unknown token on a public route as anonymous', async () => {
    const response = await api.get('/public').auth('unknown', { type: 'bearer' });

    expect(response.status).toBe(200);
  });

  it('removes fields that the response schema does not declare', async () => {
    const user = await createTestUser(db);

    const response = await api.get('/public').set(user.headers);

    expect(response.body).toEqual({ role: 'user' });
  });

  it('answers an unexpected error with a 500 that omits its cause', async () => {
    const response = await api.get('/failure');

    expect(response.body).toMatchObject({ status: 500, code: 'internal_error' });
    expect(response.text).not.toContain('internal cause');
  });
});

describe('generateOpenApiJson', () => {
  it('keeps null out of a component and in its nullable use', () => {
    const color = nameSchema('Color', z.enum(['red']));
    const size = nameSchema('Size', z.object({}));
    const response = nameSchema(
      'Example',
      z.object({ color: color.nullable(), size: size.nullable() }),
    );

    const { schemas } = generateDocument({ response }).components;

    expect(schemas.Color).toEqual({ type: 'string', enum: ['red'] });
    expect(schemas.Example.properties).toEqual({
      color: { anyOf: [{ $ref: '#/components/schemas/Color' }, { type: 'null' }] },
      size: { anyOf: [{ $ref: '#/components/schemas/Size' }, { type: 'null' }] },
    });
  });

  it('describes a multipart body and a file response', () => {
    const document = generateDocument({
      uploadField: 'photo',
      fileType: 'image/jpeg',
      response: undefined,
    });

    expect(document.paths['/example'].get).toMatchObject({
      requestBody: { content: { 'multipart/form-data': { schema: { required: ['photo'] } } } },
      responses: { 200: { content: { 'image/jpeg': { schema: { format: 'binary' } } } } },
    });
  });
});

it('gives each route its own operationId', () => {
  expect(new Set(routes.map((route) => route.operationId)).size).toBe(routes.length);
});
