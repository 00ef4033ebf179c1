import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const BUILT_WEB_APP = fileURLToPath(new URL('../build/web', import.meta.url));

const port = z
  .string()
  .regex(/^\d+$/, 'must be a number from 0 to 65535')
  .transform(Number)
  .pipe(z.number().max(65_535, 'must be a number from 0 to 65535'));

// Only named proxies are believed: with "true", any client could choose its own address.
const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxies = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    (list) => list.every((entry) => proxy.safeParse(entry).success),
    'must list addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

const oneOf = (values) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of ${values.join(', ')}`));

const environment = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: proxies.optional(),
  RATE_LIMITS: oneOf(['on', 'off']).default('on'),
  LOG_LEVEL: oneOf(['silent', 'error', 'warn', 'info']).default('warn'),
  WEB_DIR: z.string().default(BUILT_WEB_APP),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
});

/** Reads the server's settings. A blank variable counts as unset, and a wrong one throws. */
export function readSettings(env = process.env) {
  const given = Object.keys(environment.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);

  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY ?? false,
    rateLimits: data.RATE_LIMITS === 'on',
    logLevel: data.LOG_LEVEL,
    webDir: path.resolve(data.WEB_DIR),
    sentryDsn: data.SENTRY_DSN,
  };
}
