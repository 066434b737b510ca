import { z } from 'zod';

const commaSeparatedListSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const emailListSchema = commaSeparatedListSchema.pipe(z.array(z.email().toLowerCase()));
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const databaseConfigSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

export const configSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: httpUrlSchema,
  APP_SECRET: z.string().min(32),
  FILE_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: commaSeparatedListSchema.default(['loopback']),
  OPERATOR_EMAILS: emailListSchema.default([]),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  SUPPORT_EMAIL: z.email().optional(),
  REVIEW_ACCOUNT_EMAILS: emailListSchema.default([]),
  REVIEW_ACCOUNT_CODE: z
    .string()
    .regex(/^\d{10}$/)
    .optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  SENTRY_DSN: z.url().optional(),
  POSTHOG_KEY: z.string().optional(),
  POSTHOG_HOST: httpUrlSchema.default('https://eu.i.posthog.com'),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
});
export type Config = z.infer<typeof configSchema>;
