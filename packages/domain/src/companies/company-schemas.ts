import { z } from 'zod';
import { responseStatisticsSchema } from '../applications/response-statistics.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localityIdSchema } from '../localities/locality-schemas.ts';
import { regionSchema } from '../regions/regions.ts';
import { emailSchema } from '../sign-in/sign-in-schemas.ts';
import { createNullableTextSchema, createTextSchema } from '../text/text-schemas.ts';

export const REQUIRED_COMPANY_FIELDS = ['name', 'region', 'city', 'contactEmail'];

export const companyProfileInputSchema = z.object({
  name: createTextSchema(2, 120),
  region: regionSchema,
  city: createTextSchema(),
  localityId: localityIdSchema.nullable().default(null),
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

const publicProfileSchema = companySummarySchema.extend({
  name: z.string(),
  region: z.string(),
  city: z.string(),
  description: z.string(),
});

/** What anyone may read of a company. */
export const companySchema = publicProfileSchema.extend({ responseStatistics: responseStatisticsSchema.nullable() });
export type Company = z.infer<typeof companySchema>;

/** What a company reads of itself. */
export const companyProfileSchema = publicProfileSchema.extend({
  ...companyContactSchema.shape,
  localityId: z.number().nullable(),
  taxId: z.string().nullable(),
});
export type CompanyProfile = z.infer<typeof companyProfileSchema>;
