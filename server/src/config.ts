import { z } from 'zod';
import { OperatorError } from './common/operatorError.js';

const PORT_MESSAGE = 'must be an integer from 0 to 65535';

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE),
  HOST: z.string().optional(),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  PHOTO_DIRECTORY: z.string(),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates every setting. `defaults` fills those that `environment` leaves unset or empty. */
export function parseConfig(environment: Environment, defaults: Environment = {}): Config {
  return parseSettings(configSchema, environment, defaults);
}

/** Validates DATABASE_URL alone, for commands that need no other setting. */
export function parseDatabaseUrl(environment: Environment, defaults: Environment = {}): string {
  const schema = configSchema.pick({ DATABASE_URL: true });
  return parseSettings(schema, environment, defaults).DATABASE_URL;
}

function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
  defaults: Environment,
): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const settings = { ...defaults, ...Object.fromEntries(nonEmptyEntries) };
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  // Values are left out of the message, because several hold passwords.
  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in settings ? message : 'is not set'}`;
  });
  throw new OperatorError(`Invalid settings: ${messages.join('; ')}.`);
}
