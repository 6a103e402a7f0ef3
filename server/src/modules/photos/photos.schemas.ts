import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { idSchema } from '../../common/schemas.js';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export const photoSchema = nameSchema(
  'Photo',
  z.object({ id: idSchema, url: z.string().describe('Relative to the API address.') }),
);

export type Photo = z.output<typeof photoSchema>;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type EncodedPhoto = Record<PhotoVariant, Buffer>;
