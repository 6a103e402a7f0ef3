import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createCursorSchema } from '../../common/pagination.js';
import {
  bboxParamSchema,
  createListParamSchema,
  createNumberParamSchema,
  idSchema,
  latitudeParamSchema,
  longitudeParamSchema,
} from '../../common/schemas.js';
import { caseSummarySchema, categorySchema } from '../cases/cases.schemas.js';

const MAX_MARKER_COUNT = 300;
const MAX_NEARBY_RADIUS_MI = 100;

export const caseFilterSchema = z.object({
  categories: createListParamSchema(z.array(categorySchema))
    .optional()
    .describe('Comma-separated Category values. Omit it for all categories.'),
  accessType: z.literal('any_time').optional().describe('Keeps only cases open at any time.'),
});

const distanceCursorSchema = createCursorSchema(z.object({ distance: z.number(), id: idSchema }));

export const mapQuerySchema = caseFilterSchema.extend({
  bbox: bboxParamSchema,
  limit: createNumberParamSchema(z.int().min(1).max(MAX_MARKER_COUNT)).default(MAX_MARKER_COUNT),
});

export const inViewQuerySchema = caseFilterSchema.extend({
  bbox: bboxParamSchema,
  cursor: distanceCursorSchema,
});

export const nearbyQuerySchema = caseFilterSchema.extend({
  lat: latitudeParamSchema,
  lng: longitudeParamSchema,
  radiusMi: createNumberParamSchema(z.number().positive().max(MAX_NEARBY_RADIUS_MI)),
  cursor: distanceCursorSchema,
});

const caseClusterSchema = nameSchema(
  'CaseCluster',
  z
    .object({
      lat: z.number(),
      lng: z.number(),
      caseCount: z.int(),
      category: categorySchema,
      bbox: z
        .tuple([z.number(), z.number(), z.number(), z.number()])
        .describe("West, south, east and north of the cluster's grid cell."),
    })
    .describe('The cases of one grid cell, at their mean position, with their commonest category.'),
);

export const mapMarkersSchema = nameSchema(
  'MapMarkers',
  z.object({ pins: z.array(caseSummarySchema), clusters: z.array(caseClusterSchema) }),
);

export const nearbyCaseSchema = nameSchema(
  'NearbyCase',
  z.object({ ...caseSummarySchema.shape, distanceM: z.number() }),
);

export type CaseFilter = z.output<typeof caseFilterSchema>;
export type DistanceCursor = NonNullable<z.output<typeof distanceCursorSchema>>;
export type MapQuery = z.output<typeof mapQuerySchema>;
export type InViewQuery = z.output<typeof inViewQuerySchema>;
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;
export type CaseCluster = z.output<typeof caseClusterSchema>;
export type MapMarkers = z.output<typeof mapMarkersSchema>;
export type NearbyCase = z.output<typeof nearbyCaseSchema>;
