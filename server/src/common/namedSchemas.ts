import type { z } from 'zod';

const namedSchemas: z.ZodType[] = [];

/** Makes `schema` a component of openapi.json, and so a named type in the app. */
export function nameSchema<Schema extends z.ZodType>(id: string, schema: Schema): Schema {
  const namedSchema = schema.meta({ id });
  namedSchemas.push(namedSchema);
  return namedSchema;
}

/** In order of definition, so that each schema precedes those that contain it. */
export function getNamedSchemas(): readonly z.ZodType[] {
  return namedSchemas;
}
