import { z } from 'zod';

export const DEFAULT_REQUESTS_PER_MINUTE = 1200;

const SENDER = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;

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

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

function wholeNumber(min: number, max: number): z.ZodType<number> {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
    MAIL_FROM: z.string().regex(SENDER, 'must be an email address, or Name <address>'),
    SUPPORT_EMAIL: z.string().regex(z.regexes.html5Email, 'must be an email address'),
    PUBLIC_URL: webAddress,
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z
      .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
      .default('127.0.0.1'),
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
    trustProxy: env.TRUST_PROXY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    languageModel:
      env.AI_BASE_URL && env.AI_MODEL
        ? { baseUrl: env.AI_BASE_URL, model: env.AI_MODEL }
        : undefined,
  }));

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names every missing or wrong setting. An empty one counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is required'}.`;
  });
  throw new Error(faults.join('\n'));
}
