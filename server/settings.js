import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { signInSettings } from './auth/settings.js';
import { OperatorError } from './errors.js';

const BUILT_WEB_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));

const folder = (fallback) =>
  z
    .string()
    .default(fallback)
    .transform((value) => path.resolve(value));

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

// Fastify takes a list of addresses, or a test of each hop counted back from this server.
const trustedProxies = z.string().transform((value, { issues }) => {
  if (/^\d$/.test(value)) return (address, hop) => hop < Number(value);
  const addresses = value.split(',').map((address) => address.trim());
  if (addresses.every((address) => proxyAddress.safeParse(address).success && !address.endsWith('/0')))
    return addresses;
  issues.push({
    code: 'custom',
    message: "must be the proxies' addresses or ranges, or how many proxies there are",
  });
  return z.NEVER;
});

const bucketAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true })
  .regex(
    /^\w+:\/\/[^/@]+\/[a-z\d][a-z\d.-]{1,61}[a-z\d]\/?$/,
    'must name a server and a bucket, as in https://s3.example.com/media',
  );

const settingsSchema = z
  .object({
    NODE_ENV: z.string().default('development'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: folder('.data'),
    WEB_DIR: folder(BUILT_WEB_DIR),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    S3_URL: bucketAddress.optional(),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    TRUST_PROXY: trustedProxies.optional(),
    RATE_LIMITS: z.stringbool().default(true),
    UPLOAD_STALL_SECONDS: z.coerce.number().min(1).max(600).default(20),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ...signInSettings,
  })
  .refine(({ S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY }) => !S3_URL || (S3_ACCESS_KEY && S3_SECRET_KEY), {
    path: ['S3_URL'],
    error: 'needs S3_ACCESS_KEY and S3_SECRET_KEY',
  });

/** The server's settings, from environment variables. An empty variable counts as unset. */
export function readSettings(environment) {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
  throw new OperatorError(`Check these settings. ${problems.join('; ')}`);
}
