import * as z from 'zod';

/** A setting with several values, separated by commas or spaces. */
export const list = z
  .string()
  .default('')
  .transform((value) => value.split(/[\s,]+/).filter(Boolean));

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SERVER_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 12,
      'too weak; make one with `openssl rand -base64 32`',
    ),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  CONTACT_EMAIL: z.email(),
  WEB_ORIGINS: list,
  PRIVATE_HOSTS: list,
  TRUSTED_PROXIES: list,
  METRICS_TOKEN: z.string().min(16).optional(),
  COMPANION_OFF_COUNTRIES: list.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^[A-Z]{2}$/, 'not a two-letter country code'),
    ),
  ),
});

export type Settings = z.infer<typeof schema>;
export const SETTINGS = Symbol('settings');

/** Something the operator must put right. Entry points print its message, without a stack. */
export class SetupError extends Error {}

export type Environment = Record<string, string | undefined>;

export function parseEnvironment<Schema extends z.ZodType>(shape: Schema, env: Environment): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = shape.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new SetupError(`Fix these settings, which .env.example describes: ${problems.join(', ')}.`);
}

export const readSettings = (env: Environment) => parseEnvironment(schema, env);
