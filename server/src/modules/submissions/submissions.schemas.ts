import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createPageSchema } from '../../common/pagination.js';
import {
  createIdListSchema,
  idSchema,
  latitudeParamSchema,
  latitudeSchema,
  longitudeParamSchema,
  longitudeSchema,
} from '../../common/schemas.js';
import {
  accessTypeSchema,
  caseSchema,
  caseStatusSchema,
  caseSummarySchema,
  caseTextSchemas,
  categorySchema,
} from '../cases/cases.schemas.js';

export const MAX_PENDING_COUNT = 5;
const MAX_PHOTO_COUNT = 5;

export const caseFormSchema = nameSchema(
  'CaseForm',
  z.object({
    title: caseTextSchemas.title,
    category: categorySchema,
    story: caseTextSchemas.story,
    lat: latitudeSchema,
    lng: longitudeSchema,
    accessLat: latitudeSchema,
    accessLng: longitudeSchema,
    accessNote: caseTextSchemas.accessNote.default(''),
    accessType: accessTypeSchema.nullish(),
    safetyNote: caseTextSchemas.safetyNote.nullish(),
    photoIds: createIdListSchema(MAX_PHOTO_COUNT).default([]),
  }),
);

export const newSubmissionSchema = z.object({ id: idSchema.optional(), ...caseFormSchema.shape });

export const submissionPageSchema = nameSchema(
  'SubmissionPage',
  createPageSchema(caseSchema).extend({
    pendingCount: z.int(),
    maxPendingCount: z.int(),
  }),
);

export const duplicateQuerySchema = z.object({
  title: caseTextSchemas.title,
  lat: latitudeParamSchema,
  lng: longitudeParamSchema,
  excludeId: idSchema.optional().describe('The case being edited.'),
});

export const duplicateCaseSchema = nameSchema(
  'DuplicateCase',
  z.object({ ...caseSummarySchema.shape, status: caseStatusSchema, distanceM: z.number() }),
);

export type CaseForm = z.output<typeof caseFormSchema>;
export type NewSubmission = z.output<typeof newSubmissionSchema>;
export type SubmissionPage = z.output<typeof submissionPageSchema>;
export type DuplicateQuery = z.output<typeof duplicateQuerySchema>;
export type DuplicateCase = z.output<typeof duplicateCaseSchema>;
