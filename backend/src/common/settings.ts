import { z } from 'zod';

export const DEFAULT_REQUESTS_PER_MINUTE = 1200;

const SENDER = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;
const ORIGIN_ONLY = /^https?:\/\/[^/?#]+\/?$/i;

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxyListSchema = z.preprocess((text) => String(text).split(/\s*,\s*/), z.array(proxySchema));
const trustProxySchema = z.union(
  [z.stringbool({ truthy: ['true'], falsy: ['false', '0'] }), proxyListSchema],
  'must be true, false, or a list of addresses and ranges'
);

const hostSchema = z
  .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
  .default('127.0.0.1');
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

function wholeNumber(min: number, max: number): z.ZodType<number> {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

export type S3Settings = Record<
  'endpoint' | 'bucket' | 'region' | 'accessKeyId' | 'secretAccessKey',
  string
>;

const folderSchema = z
  .object({ FILES_DIR: z.string() })
  .transform((env) => ({ files: { folder: env.FILES_DIR } }));

const s3Schema = z
  .object({
    FILES_DIR: z.never('must be left out when S3_ENDPOINT is set').optional(),
    S3_ENDPOINT: webAddress,
    S3_BUCKET: z.string().regex(/^[a-z\d][a-z\d.-]{2,62}$/, "must be a bucket's name"),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
    S3_REGION: z.string().default('us-east-1'),
  })
  .transform((env): { files: S3Settings } => ({
    files: {
      endpoint: env.S3_ENDPOINT.replace(/\/$/, ''),
      bucket: env.S3_BUCKET,
      region: env.S3_REGION,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    },
  }));

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
    MAIL_FROM: z.string().regex(SENDER, 'must be an email address, or Name <address>'),
    SUPPORT_EMAIL: z.string().regex(z.regexes.html5Email, 'must be an email address'),
    PUBLIC_URL: webAddress.pipe(z.string().regex(ORIGIN_ONLY, 'must be an address with no path')),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: hostSchema,
    METRICS_PORT: wholeNumber(1, 65_535).optional(),
    METRICS_HOST: hostSchema,
    RUN_JOBS: z.stringbool('must be true or false').default(true),
    TRUST_PROXY: trustProxySchema.default(false),
    REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(DEFAULT_REQUESTS_PER_MINUTE),
    AI_BASE_URL: webAddress.optional(),
    AI_MODEL: z.string().optional(),
  })
  .refine((env) => !env.AI_BASE_URL || env.AI_MODEL, { path: ['AI_MODEL'] })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    supportEmail: env.SUPPORT_EMAIL,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    port: env.PORT,
    host: env.HOST,
    metrics: env.METRICS_PORT ? { host: env.METRICS_HOST, port: env.METRICS_PORT } : undefined,
    runJobs: env.RUN_JOBS,
    trustProxy: env.TRUST_PROXY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    languageModel:
      env.AI_BASE_URL && env.AI_MODEL
        ? { baseUrl: env.AI_BASE_URL, model: env.AI_MODEL }
        : undefined,
  }));

export type Settings = z.output<typeof settingsSchema> &
  z.output<typeof folderSchema | typeof s3Schema>;

/** Throws an error that names every missing or wrong setting. An empty one counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.and(given.S3_ENDPOINT ? s3Schema : folderSchema).safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is required'}.`;
  });
  throw new Error(faults.join('\n'));
}
