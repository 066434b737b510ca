import { z } from 'zod';
import { dateSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { createNullableTextSchema } from '../text/text-schemas.ts';
import { QUALIFICATION_DEFINITIONS } from './qualification-catalogue.ts';

export const MAX_QUALIFICATION_COUNT = 50;
export const MAX_REQUIRED_QUALIFICATION_COUNT = 20;

export const qualificationCodeSchema = z.enum(QUALIFICATION_DEFINITIONS.map((definition) => definition.code));

export const requiredQualificationsSchema = z
  .array(qualificationCodeSchema)
  .overwrite((codes) => [...new Set(codes)])
  .max(MAX_REQUIRED_QUALIFICATION_COUNT);

export const qualificationParamsSchema = z.object({ code: qualificationCodeSchema });

export const qualificationInputSchema = z.object({
  validUntil: dateSchema.nullable().default(null),
  scopeText: createNullableTextSchema().default(null),
  documentId: idSchema.nullable().default(null),
});
export type QualificationInput = z.infer<typeof qualificationInputSchema>;

/** A qualification that a tradesperson declares. Nobody verifies it. */
export const qualificationSchema = z.object({
  code: z.string(),
  /** The last day on which it is valid; `null` if it does not expire. */
  validUntil: dateSchema.nullable(),
  scopeText: z.string().nullable(),
  documentId: idSchema.nullable(),
});
export type Qualification = z.infer<typeof qualificationSchema>;
