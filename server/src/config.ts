import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform(value =>
    value
      .split(',')
      .map(item => item.trim())
      .filter(item => item !== ''),
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set to a PostgreSQL address')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  CORS_ORIGINS: listSchema,
  TRUSTED_PROXIES: listSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(1).default(15_000),
  ACCESS_TOKEN_TTL_SECONDS: z.coerce
    .number()
    .int()
    .min(1)
    .max(86_400)
    .default(3600),
});

export type Config = z.output<typeof environmentSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
}
