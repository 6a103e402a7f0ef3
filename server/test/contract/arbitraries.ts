import { mapValues } from 'es-toolkit';
import fc, { type Arbitrary } from 'fast-check';
import { resolveReference, type JsonSchema, type Operation } from './openApiDocument.js';

/** Values that can succeed, such as the ids of stored records, by field name. */
export type KnownValues = Record<string, unknown[]>;

/** How often a field takes a known value, any value that its schema allows, and an invalid one. */
interface FieldWeights {
  known: number;
  allowed: number;
  invalid: number;
}

interface Context {
  knownValues: KnownValues;
  weights: FieldWeights;
}

const SPECIAL_CHARACTERS = fc.constantFrom(...`a1 '"\\%_&|!:*(),-{}<>\né½ßİ…\u0301\u200b👻`);
const INVALID_VALUES = fc.oneof(
  fc.constantFrom<unknown>(
    undefined,
    null,
    '',
    'a\0b',
    'a'.repeat(5001),
    -1,
    0.5,
    2 ** 31,
    1e308,
    5e-324,
    [],
    {},
  ),
  fc.jsonValue({ maxDepth: 1 }),
);

/** Generates the path parameter, query and JSON body of a request. */
export function createRequestArbitrary(operation: Operation, context: Context) {
  const queryParameters =
    operation.parameters?.filter((parameter) => parameter.in === 'query') ?? [];
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
    required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodySchema = operation.requestBody?.content?.['application/json']?.schema;
  // A path parameter takes the known values of the segment before it: "trips" in /trips/{id}.
  const collectionName = /(\w+)\/\{/.exec(operation.path)?.[1] ?? '';

  return fc.record({
    pathParameter: createFieldArbitrary(collectionName, { format: 'uuid' }, context),
    query: createSchemaArbitrary(querySchema, context),
    body: bodySchema ? createFieldArbitrary('body', bodySchema, context) : fc.constant(undefined),
  });
}

function createFieldArbitrary(
  name: string,
  schema: JsonSchema,
  context: Context,
): Arbitrary<unknown> {
  const { knownValues, weights } = context;
  const allowedValues = createSchemaArbitrary(resolveReference(schema), context);
  return fc.oneof(
    {
      weight: weights.known,
      arbitrary: knownValues[name] ? fc.constantFrom(...knownValues[name]) : allowedValues,
    },
    { weight: weights.allowed, arbitrary: allowedValues },
    { weight: weights.invalid, arbitrary: INVALID_VALUES },
  );
}

function createSchemaArbitrary(schema: JsonSchema, context: Context): Arbitrary<unknown> {
  const createChild = (child: JsonSchema) => createFieldArbitrary('', child, context);
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);

  if (alternatives) return fc.oneof(...alternatives.map(createChild));
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createChild));
  if (schema.items) {
    return fc.array(createChild(schema.items), {
      minLength: schema.minItems,
      maxLength: schema.maxItems,
    });
  }
  if (schema.properties) {
    const fields = mapValues(schema.properties, (field, name) =>
      createFieldArbitrary(name, field, context),
    );
    return fc.record(fields, { requiredKeys: schema.required ?? [], noNullPrototype: true });
  }
  return createScalarArbitrary(schema);
}

function createScalarArbitrary(schema: JsonSchema): Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const { minLength = 0, maxLength = 100, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  const min = schema.minimum ?? schema.exclusiveMinimum ?? Number.MIN_SAFE_INTEGER;
  switch (schema.format ?? schema.type) {
    case 'null':
      return fc.constant(null);
    case 'uuid':
      return fc.uuid({ version: 4 });
    case 'email':
      return fc.emailAddress();
    case 'date-time':
      return fc.date({ min: new Date('0000'), max: new Date('9999') }).map((date) => date.toJSON());
    case 'integer':
      return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
    case 'number':
      return fc.oneof(
        fc.constantFrom(min, max),
        fc.double({ min, max, noNaN: true }),
        fc.nat(1000).map((step) => min + ((max - min) * step) / 1000),
      );
    case 'string':
      return fc.oneof(
        fc.string({ unit: 'binary', minLength, maxLength }),
        fc.string({ unit: SPECIAL_CHARACTERS, minLength, maxLength }),
        SPECIAL_CHARACTERS.map((character) => character.repeat(maxLength)),
      );
    default:
      throw new Error(`No generator supports the schema ${JSON.stringify(schema)}`);
  }
}
