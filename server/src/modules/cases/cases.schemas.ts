import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { COVER_SCENES_BY_CATEGORY } from './coverScenes.js';

export const categorySchema = nameSchema(
  'Category',
  z.enum(['haunting', 'ghost_lore', 'cryptid', 'uap', 'strange_story', 'odd_history']),
);
export const accessTypeSchema = nameSchema(
  'AccessType',
  z.enum(['any_time', 'daylight', 'opening_hours', 'ticketed']),
);
export const verificationSchema = nameSchema('Verification', z.enum(['unverified', 'documented']));
export const caseStatusSchema = nameSchema(
  'CaseStatus',
  z.enum(['pending', 'approved', 'rejected', 'unpublished']),
);
export const coverSceneSchema = nameSchema(
  'CoverScene',
  z.enum(Object.values(COVER_SCENES_BY_CATEGORY).flat()),
);

/** The rules for each text field of a case, whether it is bundled, imported or submitted. */
export const caseTextSchemas = {
  title: createTextSchema(3, 80),
  story: createTextSchema(20, 5000),
  locality: createTextSchema(1, 100),
  accessNote: createTextSchema(0, 500),
  safetyNote: createTextSchema(0, 500),
};

export const caseSummarySchema = nameSchema(
  'CaseSummary',
  z.object({
    id: idSchema,
    title: z.string(),
    category: categorySchema,
    locality: z.string(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    accessLat: latitudeSchema,
    accessLng: longitudeSchema,
    verification: verificationSchema,
    accessType: accessTypeSchema.nullable(),
    coverScene: coverSceneSchema,
    thumbnailUrl: z.string().nullable().describe('Relative to the API address.'),
  }),
);

export const caseSchema = nameSchema(
  'Case',
  z.object({
    ...caseSummarySchema.shape,
    story: z.string(),
    accessNote: z.string(),
    safetyNote: z.string().nullable(),
    credit: z.string().nullable().describe('The source or the author, ready to display.'),
    accessCheckedAt: timestampSchema.nullable(),
    photoUrls: z.array(z.string()).describe('Relative to the API address.'),
    status: caseStatusSchema,
    rejectReason: z.string().nullable(),
    authorId: idSchema.nullable(),
    geohash: z.string(),
    createdAt: timestampSchema,
  }),
);

export type Category = z.output<typeof categorySchema>;
export type CaseSummary = z.output<typeof caseSummarySchema>;
export type Case = z.output<typeof caseSchema>;
