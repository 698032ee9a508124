import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Inject } from '@nestjs/common';
import dotenv from 'dotenv';
import { z } from 'zod';
import { StartupError } from '../common/startup-error.js';
import { REPOSITORY_ROOT } from './repository-root.js';

const countSchema = z.coerce.number().int().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http(s):// URL' });
const directorySchema = z.string().transform((value) => path.resolve(REPOSITORY_ROOT, value));

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.optional(),
  TRUST_PROXY: z.coerce
    .number('expected the number of reverse proxies, such as 1')
    .int()
    .min(0)
    .default(0),

  REGION_DIRECTORY: directorySchema.optional(),
  DOWNLOADABLE_REGIONS: createListSchema(z.string().regex(/^[a-z0-9_]+$/)),
  ROUTE_WORKER_COUNT: countSchema.default(Math.min(4, Math.max(1, availableParallelism() - 2))),
  ROUTE_QUEUE_LIMIT: countSchema.default(200),
  ROUTE_TIMEOUT_MS: countSchema.default(8_000),

  REQUEST_LIMIT_PER_MINUTE: countSchema.default(60_000),
  ROUTE_LIMIT_PER_MINUTE: countSchema.default(2_000),
  SHARE_LIMIT_PER_HOUR: countSchema.default(1_000),
  FIX_LIMIT_PER_MINUTE: countSchema.default(60),

  VIEWER_DIRECTORY: directorySchema.prefault('apps/viewer/dist'),
  VIEWER_STYLE_URL: httpUrlSchema.optional(),
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith('pk.', 'expected a public token (pk.), because every viewer receives it')
    .optional(),

  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters and digits')
    .optional(),
  IOS_BUNDLE_ID: z.string().default('app.downwind.mobile'),
  ANDROID_PACKAGE: z.string().default('app.downwind.mobile'),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected 32 colon-separated hexadecimal bytes'),
  ),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

export const CONFIG = Symbol('Config');

export function InjectConfig(): ParameterDecorator {
  return Inject(CONFIG);
}

/** The process environment over the repository's `.env` file. An empty variable counts as unset. */
export function readEnvironment(): Environment {
  dotenv.config({ path: path.join(REPOSITORY_ROOT, '.env'), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** The error names each invalid variable but not its value, which can be a secret. */
export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid environment. ${causes.join('; ')}`);
}
