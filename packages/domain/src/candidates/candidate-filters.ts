import { z } from 'zod';
import { checkRadiusFilter, radiusFilterSchema } from '../localities/radius-filter.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { availabilitySchema } from '../profiles/availability.ts';
import { languageSchema } from '../qualifications/languages.ts';
import { qualificationCodeSchema } from '../qualifications/qualification-schemas.ts';
import { countrySchema, regionSchema } from '../regions/regions.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { tradeSchema } from '../trades/trades.ts';

export const candidateSearchQuerySchema = z
  .object({
    ...pageQuerySchema.shape,
    ...radiusFilterSchema.shape,
    trade: tradeSchema,
    region: regionSchema,
    city: createTextSchema(0),
    availability: availabilitySchema,
    qualification: qualificationCodeSchema,
    language: languageSchema,
    workCountry: countrySchema,
  })
  .partial()
  .check(checkRadiusFilter);
export type CandidateSearchQuery = z.infer<typeof candidateSearchQuerySchema>;
export type CandidateFilters = Omit<CandidateSearchQuery, 'cursor'>;
