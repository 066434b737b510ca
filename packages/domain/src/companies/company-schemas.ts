import { z } from 'zod';
import { idSchema } from '../ids/id-schemas.ts';
import { regionSchema } from '../regions/regions.ts';
import { emailSchema } from '../sign-in/sign-in-schemas.ts';
import { createNullableTextSchema, createTextSchema } from '../text/text-schemas.ts';

export const REQUIRED_COMPANY_FIELDS = ['name', 'region', 'city', 'contactEmail'];

export const companyProfileInputSchema = z.object({
  name: createTextSchema(2, 120),
  region: regionSchema,
  city: createTextSchema(),
  contactEmail: emailSchema,
  description: createTextSchema(0, 2000).default(''),
  taxId: createNullableTextSchema().default(null),
  contactPhone: createNullableTextSchema().default(null),
});
export type CompanyProfileInput = z.infer<typeof companyProfileInputSchema>;

export const companySummarySchema = z.object({
  id: idSchema,
  /** `null` once the company has deleted its account. */
  name: z.string().nullable(),
  logoUrl: z.string().nullable(),
  isVerified: z.boolean(),
});
export type CompanySummary = z.infer<typeof companySummarySchema>;

/** Shown to the company's applicants only. */
export const companyContactSchema = z.object({ contactEmail: z.string(), contactPhone: z.string().nullable() });

export const companyProfileSchema = companySummarySchema.extend({
  ...companyContactSchema.shape,
  name: z.string(),
  region: z.string(),
  city: z.string(),
  description: z.string(),
  taxId: z.string().nullable(),
});
export type CompanyProfile = z.infer<typeof companyProfileSchema>;
