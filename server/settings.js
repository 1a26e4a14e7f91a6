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

const settingsSchema = z.object({
  NODE_ENV: z.string().default('development'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder('.data'),
  WEB_DIR: folder(BUILT_WEB_DIR),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  S3_URL: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMITS: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...signInSettings,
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
