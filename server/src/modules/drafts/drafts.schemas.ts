import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createCursorSchema } from '../../common/pagination.js';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../common/schemas.js';
import {
  accessTypeSchema,
  categorySchema,
  coverSceneSchema,
  verificationSchema,
} from '../cases/cases.schemas.js';
import { caseFormSchema, duplicateCaseSchema } from '../submissions/submissions.schemas.js';

export const caseDraftSummarySchema = nameSchema(
  'CaseDraftSummary',
  z.object({
    id: idSchema,
    title: z.string().describe('As imported, so it may be too long or short for a case.'),
    category: categorySchema.nullable(),
    locality: z.string().describe('As imported, or else the nearest town.'),
    lat: latitudeSchema,
    lng: longitudeSchema,
    fileName: z.string(),
    rowNumber: z.int(),
  }),
);

export const caseDraftSchema = nameSchema(
  'CaseDraft',
  z.object({
    ...caseDraftSummarySchema.shape,
    story: z.string().nullable(),
    accessLat: latitudeSchema.nullable(),
    accessLng: longitudeSchema.nullable(),
    accessNote: z.string().nullable(),
    accessType: accessTypeSchema.nullable(),
    safetyNote: z.string().nullable(),
    verification: verificationSchema.nullable(),
    coverScene: coverSceneSchema.nullable(),
    credit: z.string().nullable(),
    duplicates: z.array(duplicateCaseSchema),
  }),
);

export const draftListQuerySchema = z.object({
  q: createTextSchema(0, 100).optional().describe('Each word must start a word of the title.'),
  cursor: createCursorSchema(z.int()),
});

export const draftPublicationSchema = z.object({
  ...caseFormSchema.shape,
  verification: verificationSchema.optional(),
});

export type CaseDraftSummary = z.output<typeof caseDraftSummarySchema>;
export type CaseDraft = z.output<typeof caseDraftSchema>;
export type DraftListQuery = z.output<typeof draftListQuerySchema>;
export type DraftPublication = z.output<typeof draftPublicationSchema>;
