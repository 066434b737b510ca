import { z } from 'zod';

const commaSeparatedListSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const emailListSchema = commaSeparatedListSchema.pipe(z.array(z.email().toLowerCase()));
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

// These parameters would override the pool's settings, and `parseTimestamp` would then return wrong times.
const databaseUrlSchema = z
  .url({ protocol: /^postgres(ql)?$/ })
  .refine((url) => !/[?&](timezone|datestyle)=/i.test(url), 'must not have a timezone or datestyle parameter');

export const databaseConfigSchema = z.object({ DATABASE_URL: databaseUrlSchema });

export const s3ConfigSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: httpUrlSchema,
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});
export type S3Config = z.infer<typeof s3ConfigSchema>;

const variablesSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: httpUrlSchema,
  APP_SECRET: z.string().min(32),
  FILE_DIRECTORY: z.string().optional(),
  ...s3ConfigSchema.partial().shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: commaSeparatedListSchema.default(['loopback']),
  SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).default(2),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .optional(),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema.default([]),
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

type Variables = z.infer<typeof variablesSchema>;

function checkReviewAccounts(variables: Variables, context: z.RefinementCtx): void {
  const { REVIEW_ACCOUNT_EMAILS, REVIEW_ACCOUNT_CODE, OPERATOR_EMAILS } = variables;
  if (REVIEW_ACCOUNT_EMAILS.length > 0 && REVIEW_ACCOUNT_CODE === undefined) {
    context.addIssue({
      code: 'custom',
      path: ['REVIEW_ACCOUNT_CODE'],
      message: 'is required with REVIEW_ACCOUNT_EMAILS',
    });
  }
  if (REVIEW_ACCOUNT_EMAILS.some((email) => OPERATOR_EMAILS.includes(email))) {
    context.addIssue({ code: 'custom', path: ['REVIEW_ACCOUNT_EMAILS'], message: 'must not overlap OPERATOR_EMAILS' });
  }
}

function checkFileStore(variables: Variables, context: z.RefinementCtx): void {
  const hasBucket = variables.S3_BUCKET !== undefined;
  if (hasBucket === (variables.FILE_DIRECTORY !== undefined)) {
    context.addIssue({ code: 'custom', path: ['FILE_DIRECTORY'], message: 'set either this or S3_BUCKET' });
  }
  for (const name of s3ConfigSchema.keyof().options) {
    if (hasBucket && variables[name] === undefined) {
      context.addIssue({ code: 'custom', path: [name], message: 'is required with S3_BUCKET' });
    }
  }
}

// `when` runs the check although another variable is invalid, so that one start reports every problem.
export const configSchema = variablesSchema
  .superRefine(checkReviewAccounts)
  .superRefine(checkFileStore, { when: () => true });
export type Config = z.infer<typeof configSchema>;
