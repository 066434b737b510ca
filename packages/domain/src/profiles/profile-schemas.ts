import { z } from 'zod';
import { dateSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localityIdSchema } from '../localities/locality-schemas.ts';
import { languageSkillsSchema } from '../qualifications/languages.ts';
import { countrySchema, regionSchema } from '../regions/regions.ts';
import { createNullableTextSchema, createTextSchema } from '../text/text-schemas.ts';
import { tradeSchema } from '../trades/trades.ts';
import { availabilitySchema } from './availability.ts';
import { requiredProfileFieldSchema } from './profile-completeness.ts';

export const MAX_TRADE_COUNT = 5;
const MAX_SKILL_COUNT = 30;

function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

export const profileUpdateSchema = z
  .object({
    displayName: createTextSchema(2, 80),
    headline: createTextSchema(0, 120),
    trades: z.array(tradeSchema).overwrite(removeDuplicates).min(1).max(MAX_TRADE_COUNT),
    skills: z.array(createTextSchema()).overwrite(removeDuplicates).max(MAX_SKILL_COUNT),
    region: regionSchema,
    city: createTextSchema(),
    localityId: localityIdSchema.nullable(),
    availability: availabilitySchema,
    availableFrom: dateSchema.nullable(),
    phone: createNullableTextSchema(),
    languages: languageSkillsSchema,
    workCountries: z.array(countrySchema).overwrite(removeDuplicates),
    visibleInSearch: z.boolean(),
    verifiedCompaniesOnly: z.boolean(),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  headline: z.string(),
  trades: z.array(z.string()),
  skills: z.array(z.string()),
  region: z.string().nullable(),
  city: z.string().nullable(),
  localityId: localityIdSchema.nullable(),
  availability: availabilitySchema.nullable(),
  availableFrom: dateSchema.nullable(),
  phone: z.string().nullable(),
  languages: languageSkillsSchema,
  workCountries: z.array(countrySchema),
  visibleInSearch: z.boolean(),
  verifiedCompaniesOnly: z.boolean(),
  /** The number of different companies that viewed the profile or its files in the last 7 days. */
  weeklyViewerCount: z.number(),
  missingFields: z.array(requiredProfileFieldSchema),
});
export type Profile = z.infer<typeof profileSchema>;
