import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { idSchema, timestampSchema } from '../../common/schemas.js';
import { caseSchema } from '../cases/cases.schemas.js';

export const caseReferenceSchema = z.object({ caseId: idSchema });

export const savedCaseSchema = nameSchema(
  'SavedCase',
  z.object({ caseId: idSchema, savedAt: timestampSchema, case: caseSchema }),
);

export type SavedCase = z.output<typeof savedCaseSchema>;
