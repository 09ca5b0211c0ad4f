import {z} from 'zod';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

// Fastify would read a hop count, such as 1, as an address and trust no proxy.
const proxyAddressesSchema = z
  .string()
  .regex(/\D/, 'Expected true, false, or addresses and CIDR ranges');

function getDefaultSender(publicUrl = 'http://localhost'): string {
  return `Kilau <no-reply@${new URL(publicUrl).hostname}>`;
}

const environmentSchema = databaseEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
    JWT_SECRET: z.string().min(32),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({protocol: /^https?$/}).optional(),
    SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
    MAIL_FROM: z.string().optional(),
    TRUST_PROXY: z
      .union([
        z.stringbool({truthy: ['true'], falsy: ['false']}),
        proxyAddressesSchema,
      ])
      .default(false),
    IP_RATE_LIMIT: z.coerce.number().int().min(1).default(120),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
  })
  .refine(
    ({SMTP_URL, MAIL_FROM, PUBLIC_URL}) => !SMTP_URL || MAIL_FROM || PUBLIC_URL,
    'SMTP_URL needs a sender: set MAIL_FROM or PUBLIC_URL',
  )
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    jwtSecret: environment.JWT_SECRET,
    host: environment.HOST,
    port: environment.PORT,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM ?? getDefaultSender(environment.PUBLIC_URL),
    trustProxy: environment.TRUST_PROXY,
    /** Requests per minute from one IP address to one rate-limited route. */
    ipRateLimit: environment.IP_RATE_LIMIT,
    logLevel: environment.LOG_LEVEL,
  }));

export type Config = z.output<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For the commands that need only the database. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
