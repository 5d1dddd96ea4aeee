import { availableParallelism, userInfo } from 'node:os';
import { resolve } from 'node:path';

import type { z } from 'zod';

import { databaseSettingsSchema, settingsSchema } from './settings';

export type Settings = Record<string, string | undefined>;
export type Config = ReturnType<typeof readConfig>;

/** Settings that are missing or wrong. The message names each one. */
export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

function check<Schema extends z.ZodType>(schema: Schema, settings: Settings): z.output<Schema> {
  const given = Object.entries(settings).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
  throw new SettingsError(problems.join('\n'));
}

/** With no user named, psql connects as the system user. pg looks only at $USER, which may be unset. */
function withDefaultUser(databaseUrl: string, settings: Settings): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user')) return databaseUrl;
  url.searchParams.set('user', settings.PGUSER || userInfo().username);
  return url.href;
}

/** For commands that need the database and nothing else. */
export function readDatabaseUrl(settings: Settings = process.env): string {
  return withDefaultUser(check(databaseSettingsSchema, settings).DATABASE_URL, settings);
}

export function readConfig(settings: Settings = process.env) {
  const set = check(settingsSchema, settings);
  const { STORE_URL: url, STORE_API_KEY: apiKey, STORE_WEBHOOK_SECRET: webhookSecret } = set;
  return {
    host: set.HOST,
    port: set.PORT,
    /** With no slash at its end. */
    publicUrl: set.PUBLIC_URL,
    allowedOrigins: set.ALLOWED_ORIGINS,
    trustedProxies: set.TRUSTED_PROXIES,
    databaseUrl: withDefaultUser(set.DATABASE_URL, settings),
    databaseConnections: set.DATABASE_CONNECTIONS,
    statementMs: set.DATABASE_TIMEOUT_SECONDS * 1000,
    // One core is left for requests, but with a single process one account could hold up the rest.
    jobProcesses: set.JOB_PROCESSES ?? Math.min(4, Math.max(2, availableParallelism() - 1)),
    jobBytes: set.JOB_MEMORY_MB * 2 ** 20,
    smtp: {
      host: set.SMTP_HOST,
      port: set.SMTP_PORT ?? (set.SMTP_TLS === 'implicit' ? 465 : 587),
      tls: set.SMTP_TLS ?? (set.SMTP_PORT === 465 ? 'implicit' : 'starttls'),
      user: set.SMTP_USER,
      password: set.SMTP_PASSWORD,
      from: set.MAIL_FROM,
    },
    store: url && apiKey && webhookSecret ? { url, apiKey, webhookSecret } : null,
    termsUrl: set.TERMS_URL ?? null,
    privacyUrl: set.PRIVACY_URL ?? null,
    minAppVersion: set.MIN_APP_VERSION ?? null,
    appFolder: resolve(set.APP_FOLDER),
    consoleFolder: resolve(set.CONSOLE_FOLDER),
    crashReportOrigin: set.CRASH_REPORT_ORIGIN ?? null,
    logLevel: set.LOG_LEVEL,
  };
}
