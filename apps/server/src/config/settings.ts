import { z } from 'zod';

const must = (requirement: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? 'is not set' : `must ${requirement}`,
  abort: true,
});

const text = z.string(must('be text'));

const wholeNumber = (min: number, max: number) => {
  const range = must(`be a whole number from ${min} to ${max}`);
  return z.coerce.number(range).int(range).min(min, range).max(max, range);
};

const oneOf = <const Choices extends readonly string[]>(choices: Choices) =>
  z.enum(choices, must(`be one of ${choices.join(', ')}`));

const webAddress = z.url({ protocol: /^https?$/, ...must('be an http or https address') });

const origin = webAddress
  .refine((url) => new URL(url).pathname === '/', must('have no path'))
  .transform((url) => new URL(url).origin);

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  must('list IP addresses, CIDR ranges, loopback or uniquelocal'),
);

const listOf = (item: z.ZodType<string, string>) =>
  text
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, ...must('be a postgres:// address') }),
});

/** Each group is set whole or not at all. */
const GROUPS = [
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['STORE_URL', 'STORE_API_KEY', 'STORE_WEBHOOK_SECRET'],
] as const;

export const settingsSchema = databaseSettingsSchema
  .extend({
    DATABASE_CONNECTIONS: wholeNumber(2, 1000).default(10),
    DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(20),
    JOB_PROCESSES: wholeNumber(1, 64).optional(),
    JOB_MEMORY_MB: wholeNumber(256, 65_536).default(768),
    HOST: text.default('127.0.0.1'),
    PORT: wholeNumber(0, 65535).default(4000),
    PUBLIC_URL: origin,
    ALLOWED_ORIGINS: listOf(origin),
    TRUSTED_PROXIES: listOf(proxy),
    SMTP_HOST: text,
    SMTP_PORT: wholeNumber(1, 65535).optional(),
    SMTP_TLS: oneOf(['starttls', 'implicit', 'off']).optional(),
    SMTP_USER: text.optional(),
    SMTP_PASSWORD: text.optional(),
    MAIL_FROM: text.includes('@', must('hold an e-mail address')),
    STORE_URL: webAddress.optional(),
    STORE_API_KEY: text.optional(),
    STORE_WEBHOOK_SECRET: text.optional(),
    TERMS_URL: webAddress.optional(),
    PRIVACY_URL: webAddress.optional(),
    MIN_APP_VERSION: text.regex(/^\d+\.\d+\.\d+$/, must('be a version such as 2.1.0')).optional(),
    APP_FOLDER: text.default('apps/mobile/dist'),
    CONSOLE_FOLDER: text.default('apps/console/dist'),
    CRASH_REPORT_ORIGIN: origin.optional(),
    LOG_LEVEL: oneOf(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .superRefine((settings, context) => {
    for (const group of GROUPS) {
      const missing = group.filter((name) => settings[name] === undefined);
      if (missing.length === group.length) continue;
      for (const name of missing) {
        context.addIssue({ code: 'custom', path: [name], message: 'is not set' });
      }
    }
  });
