import { z } from 'zod';
import type { Availability } from './availability.ts';

export const requiredProfileFieldSchema = z.enum(['displayName', 'trades', 'region', 'city', 'availability']);
export type RequiredProfileField = z.infer<typeof requiredProfileFieldSchema>;

interface RequiredProfileValues {
  displayName: string | null;
  trades: string[];
  region: string | null;
  city: string | null;
  availability: Availability | null;
}

/** Returns the fields that a tradesperson must fill in before applying or appearing in search. */
export function getMissingProfileFields(profile: RequiredProfileValues): RequiredProfileField[] {
  return requiredProfileFieldSchema.options.filter((field) => !profile[field]?.length);
}
