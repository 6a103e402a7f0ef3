import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../../common/schemas.js';

export const roleSchema = nameSchema('Role', z.enum(['user', 'moderator']));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .meta({ format: 'email' });

export const userSchema = nameSchema(
  'User',
  z.object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    isPremium: z.boolean(),
    premiumExpiresAt: timestampSchema.nullable(),
    isSuspended: z.boolean(),
    createdAt: timestampSchema,
  }),
);

export const userUpdateSchema = z.object({ displayName: createTextSchema(2, 30) });

export type Role = z.output<typeof roleSchema>;
export type User = z.output<typeof userSchema>;
