import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/schemas.js';
import {
  accessTypeSchema,
  caseTextSchemas,
  categorySchema,
  coverSceneSchema,
  verificationSchema,
} from '../cases/cases.schemas.js';

/** Coordinates, with the name, kind and source of the reference record that they come from. */
const referencePointSchema = z.strictObject({
  name: z.string().min(1),
  kind: z.string().min(1),
  source: z.string().min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const catalogFileSchema = z.array(
  z.strictObject({
    ...caseTextSchemas,
    safetyNote: caseTextSchemas.safetyNote.optional(),
    slug: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    category: categorySchema,
    coverScene: coverSceneSchema,
    verification: verificationSchema,
    accessType: accessTypeSchema,
    point: referencePointSchema,
    accessPoint: referencePointSchema,
  }),
);

/** `state` is the postal code that names the entry's file. */
export type CatalogEntry = z.output<typeof catalogFileSchema>[number] & { state: string };
