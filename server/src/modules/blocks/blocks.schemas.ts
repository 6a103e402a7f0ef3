import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { idSchema, timestampSchema } from '../../common/schemas.js';

export const userReferenceSchema = z.object({ userId: idSchema });

export const blockedUserSchema = nameSchema(
  'BlockedUser',
  z.object({ id: idSchema, displayName: z.string(), blockedAt: timestampSchema }),
);

export type BlockedUser = z.output<typeof blockedUserSchema>;
