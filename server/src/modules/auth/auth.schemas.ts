import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { emailSchema, userSchema } from '../users/users.schemas.js';

const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), 'must be six digits')
  .describe('Six digits. Spaces and hyphens are ignored.');

export const codeRequestSchema = z.object({ email: emailSchema });
export const credentialsSchema = z.object({ email: emailSchema, code: codeSchema });

export const signInResultSchema = nameSchema(
  'SignInResult',
  z.object({ token: z.string(), user: userSchema, isNewUser: z.boolean() }),
);

export type Credentials = z.output<typeof credentialsSchema>;
export type SignInResult = z.output<typeof signInResultSchema>;
