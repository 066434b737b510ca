import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localeSchema } from '../locales/locales.ts';

export const roleSchema = z.enum(['tradesperson', 'company']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: roleSchema.nullable(),
  /** The profile's trades, so that the app can request offers before it has the profile. `null` without a profile. */
  trades: z.array(z.string()).nullable(),
  locale: localeSchema,
  analyticsConsent: z.boolean(),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = userSchema.pick({ locale: true, analyticsConsent: true }).partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const roleChoiceSchema = z.object({ role: roleSchema, disclaimerAccepted: z.literal(true) });
export type RoleChoice = z.infer<typeof roleChoiceSchema>;
