import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { latitudeSchema, longitudeSchema } from '../../common/schemas.js';

export const placeSchema = nameSchema(
  'Place',
  z.object({
    kind: z.enum(['state', 'town', 'zip_code']),
    name: z.string().describe("For a ZIP code, its town's name."),
    state: z.string().describe('The two-letter postal code.'),
    lat: latitudeSchema,
    lng: longitudeSchema,
  }),
);

export type Place = z.output<typeof placeSchema>;
