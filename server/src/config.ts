import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, abort: true })
    .refine((url) => new URL(url).pathname.length > 1, 'must end with a database name'),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  /** Number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  /** Browser origin that may call the API. The phone app needs none. */
  CORS_ORIGIN: z.url().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // An empty variable counts as unset: `HOST=` must not mean all interfaces, nor `PORT=` port 0.
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For commands that need the database and no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
