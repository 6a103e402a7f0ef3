import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { caseSchema } from '../cases/cases.schemas.js';

export const foundMarkInputSchema = z.object({
  caseId: idSchema,
  foundLat: latitudeSchema,
  foundLng: longitudeSchema,
  foundAt: timestampInputSchema.optional().describe('A missing or future time means now.'),
});

export const foundMarkSchema = nameSchema(
  'FoundMark',
  z.object({ caseId: idSchema, foundAt: timestampSchema, case: caseSchema }),
);

export type FoundMarkInput = z.output<typeof foundMarkInputSchema>;
export type FoundMark = z.output<typeof foundMarkSchema>;
