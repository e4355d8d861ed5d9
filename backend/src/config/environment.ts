import dotenv from 'dotenv';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const requiredSchema = z.string('is not set').trim();

const splitList = (text: string) => text.split(/[\s,]+/).filter(Boolean);

const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:/, 'must be a PostgreSQL connection URL'),
});

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const serverConfigSchema = z.object({
  JWT_SECRET: requiredSchema.min(32, 'must have at least 32 characters'),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  CORS_ORIGINS: z
    .string()
    .transform(splitList)
    .pipe(
      z.array(
        z
          .url({ protocol: /^https?$/, error: 'must list origins, such as https://example.com' })
          .transform((url) => new URL(url).origin),
      ),
    )
    .default([]),
  // `true` means one proxy: trusting every hop would let a client choose its own IP address.
  TRUST_PROXY: z
    .union(
      [
        z.stringbool().transform(Number),
        z.coerce.number().int().min(0),
        z.string().transform(splitList).pipe(z.array(proxyAddressSchema)),
      ],
      'must be the number of proxies, or a list of their addresses',
    )
    .default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']))
    .default('info'),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;

const productionConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...serverConfigSchema.shape,
  SMTP_URL: requiredSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
});

/** The parser's error names each invalid variable, and never its value. Empty means not set. */
function createConfigParser<Config>(schema: z.ZodType<Config>) {
  return (environment: Environment): Config => {
    const entries = Object.entries(environment).filter(([, value]) => value?.trim());
    const result = schema.safeParse(Object.fromEntries(entries));
    if (result.success) return result.data;
    const descriptions = result.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`,
    );
    throw new Error(descriptions.join('; '));
  };
}

export const parseDatabaseConfig = createConfigParser(databaseConfigSchema);
export const parseServerConfig = createConfigParser(serverConfigSchema);
export const parseProductionConfig = createConfigParser(productionConfigSchema);

/** Returns the process environment, with unset variables read from `paths` in order. */
export function readEnvironment(paths = ['.env']): Environment {
  const environment = { ...process.env } as Record<string, string>;
  dotenv.config({ path: paths, processEnv: environment, quiet: true });
  return environment;
}
