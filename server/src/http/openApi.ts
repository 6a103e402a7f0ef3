import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { problemSchema } from '../common/apiError.js';
import { getNamedSchemas } from '../common/namedSchemas.js';
import type { RouteContract } from './defineRoute.js';

const binarySchema = z.string().meta({ format: 'binary' });

interface JsonSchema {
  type?: string | string[];
  allOf?: JsonSchema[];
}

/** Returns the content of openapi.json. */
export function generateOpenApiJson(routes: RouteContract[]): string {
  return `${JSON.stringify(createDocument(routes), fixNullableReference, 2)}\n`;
}

// The generator writes a nullable component as allOf [$ref, nullable type], which excludes null.
function fixNullableReference(_key: string, value: JsonSchema | null): unknown {
  const [reference, extension] = value?.allOf ?? [];
  return extension?.type?.includes('null') ? { anyOf: [reference, { type: 'null' }] } : value;
}

function createDocument(routes: RouteContract[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  // The generator defines a component by its first use, so a nullable use must not come first.
  const definitions = [
    ...getNamedSchemas().map((schema) => ({ type: 'schema' as const, schema })),
    ...registry.definitions,
  ];
  const generator = new OpenApiGeneratorV31(definitions, { sortComponents: 'alphabetically' });
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lorepike API', version: '1.0.0' },
    servers: [{ url: '/' }],
  });
}

function describeRoute(route: RouteContract): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    'x-access': route.access,
    security: route.access === 'public' ? [{}, { bearerAuth: [] }] : [{ bearerAuth: [] }],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

function describeBody({ body, uploadField }: RouteContract): ZodRequestBody | undefined {
  if (uploadField) {
    const schema = z.object({ [uploadField]: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({
  response,
  status = 200,
  fileType,
}: RouteContract): RouteConfig['responses'] {
  if (response) {
    return {
      [status]: { description: 'Success', content: { 'application/json': { schema: response } } },
    };
  }
  if (fileType) {
    return { 200: { description: 'File', content: { [fileType]: { schema: binarySchema } } } };
  }
  return { 204: { description: 'Success' } };
}
