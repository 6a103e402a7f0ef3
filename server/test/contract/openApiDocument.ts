import { readFileSync } from 'node:fs';
import ajvFormats from 'ajv-formats';
import { Ajv2020 } from 'ajv/dist/2020.js';
import { memoize } from 'es-toolkit';
import type { Response } from 'supertest';
import type { Route } from '../../src/http/defineRoute.js';

/** The keywords that openapi.json uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  format?: string;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
}

interface Payload {
  content?: Record<string, { schema: JsonSchema }>;
}

export interface Operation extends Pick<Route, 'operationId' | 'method' | 'path'> {
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: Payload;
  responses: Record<string, Payload>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

const { paths, components } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
  forbidUndeclaredProperties,
) as OpenApiDocument;

const ajv = ajvFormats.default(new Ajv2020({ strict: false }));
const compileValidator = memoize((schema: JsonSchema) => ajv.compile({ ...schema, components }), {
  getCacheKey: JSON.stringify,
});

export const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(
    ([method, operation]) => ({ ...operation, method, path }) as Operation,
  ),
);

export function resolveReference(schema: JsonSchema) {
  return components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

/** Describes how `response` departs from what `operation` declares, or returns undefined. */
export function findContractViolation({ responses }: Operation, response: Response) {
  const payload = response.ok ? responses[response.status] : responses.default;
  if (!payload) return `status ${response.status} is not declared`;
  if (!payload.content) return undefined;

  const schema = payload.content[response.type]?.schema;
  if (!schema) return `media type ${response.type} is not declared`;
  if (schema.format === 'binary') return undefined;

  const validate = compileValidator(schema);
  return validate(response.body) ? undefined : ajv.errorsText(validate.errors);
}

// An undeclared response field could be a leak.
function forbidUndeclaredProperties(_key: string, value: JsonSchema | null) {
  return value?.properties ? { ...value, additionalProperties: false } : value;
}
