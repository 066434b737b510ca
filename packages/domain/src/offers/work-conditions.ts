import { z } from 'zod';
import { countrySchema } from '../regions/regions.ts';
import { moneySchema } from './money.ts';

const MAX_WEEKLY_HOURS = 84;
const MAX_ROTATION_WEEKS = 52;

export const contractFormSchema = z.enum(['employment', 'agency', 'civil_contract', 'self_employed']);
export type ContractForm = z.infer<typeof contractFormSchema>;

export const accommodationSchema = z.enum(['free', 'paid', 'none']);
export type Accommodation = z.infer<typeof accommodationSchema>;

export const transportSchema = z.enum(['provided', 'reimbursed', 'none']);
export type Transport = z.infer<typeof transportSchema>;

const weekCountSchema = z.int().min(1).max(MAX_ROTATION_WEEKS);

/** `null` means that the company has not stated the condition. */
export const workConditionsSchema = z.object({
  contractForm: contractFormSchema.nullable().default(null),
  contractCountry: countrySchema.nullable().default(null),
  weeklyHours: z.number().min(1).max(MAX_WEEKLY_HOURS).nullable().default(null),
  dailyAllowance: moneySchema.nullable().default(null),
  accommodation: accommodationSchema.nullable().default(null),
  accommodationMonthlyCost: moneySchema.nullable().default(null),
  transport: transportSchema.nullable().default(null),
  rotation: z.object({ workWeeks: weekCountSchema, homeWeeks: weekCountSchema }).nullable().default(null),
});
export type WorkConditions = z.infer<typeof workConditionsSchema>;
export type WorkConditionName = keyof WorkConditions;
