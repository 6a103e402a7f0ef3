import { z } from 'zod';
import { nameSchema } from './namedSchemas.js';

// PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export function createIdListSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id');
}

/** A Date in a handler's result, and an ISO 8601 string in the response. */
export const timestampSchema = z.date();

/** An ISO 8601 string in the request, and a Date in the handler. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((date) => date.getTime() >= 0, 'must not be before 1970');

// PostgreSQL raises an underflow error on arithmetic with values such as 5e-324.
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < Number.EPSILON ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const coordinatesSchema = nameSchema(
  'Coordinates',
  z.object({ lat: latitudeSchema, lng: longitudeSchema }),
);

export type Coordinates = z.output<typeof coordinatesSchema>;

/** Trimmed text. Lengths count code points, as PostgreSQL's char_length does. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

/** Converts decimal text to a number. Other values, "" included, are left for a schema to reject. */
function parseDecimal(value: unknown): unknown {
  const isDecimal =
    typeof value === 'string' && /^-?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(value.trim());
  return isDecimal ? Number(value) : value;
}

/** A number in a query string. */
export function createNumberParamSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(parseDecimal, schema);
}

/** A comma-separated list in a query string, documented as one string. */
export function createListParamSchema<Items>(schema: z.ZodType<Items>): z.ZodType<Items, string> {
  return z
    .string()
    .transform((text): unknown => (text === '' ? [] : text.split(',').map((item) => item.trim())))
    .pipe(schema);
}

export const latitudeParamSchema = createNumberParamSchema(latitudeSchema);
export const longitudeParamSchema = createNumberParamSchema(longitudeSchema);

export const bboxParamSchema = createListParamSchema(
  z
    .tuple([longitudeParamSchema, latitudeParamSchema, longitudeParamSchema, latitudeParamSchema])
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .refine(({ south, north }) => south <= north, 'south must not exceed north'),
).describe('west,south,east,north in degrees. With west > east the box crosses the antimeridian.');

export type BoundingBox = z.output<typeof bboxParamSchema>;
