import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { caseSchema } from '../cases/cases.schemas.js';
import { placeSchema } from '../places/places.schemas.js';
import { MAX_CORRIDOR_SECTIONS } from '../routing/corridor.js';
import { boxSchema } from '../routing/routing.schemas.js';

export const downloadRequestSchema = z.object({
  boxes: z
    .array(boxSchema.transform(([west, south, east, north]) => ({ west, south, east, north })))
    .min(1)
    .max(MAX_CORRIDOR_SECTIONS)
    .describe("One box for a map view, or a trip's corridorBoxes."),
});

export const downloadEstimateSchema = nameSchema(
  'DownloadEstimate',
  z.object({
    caseCount: z.int(),
    placeCount: z.int(),
    sizeBytes: z.int().describe('The download and its thumbnails, without map tiles.'),
  }),
);

const downloadedPlaceSchema = nameSchema(
  'DownloadedPlace',
  z.object({
    ...placeSchema.shape,
    population: z.int().describe('Search ranks larger places first.'),
  }),
);

export const downloadSchema = nameSchema(
  'Download',
  z.object({ cases: z.array(caseSchema), places: z.array(downloadedPlaceSchema) }),
);

export type DownloadEstimate = z.output<typeof downloadEstimateSchema>;
export type DownloadedPlace = z.output<typeof downloadedPlaceSchema>;
export type Download = z.output<typeof downloadSchema>;
