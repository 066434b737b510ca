import { z } from 'zod';
import type { Profile } from './profile-schemas.ts';

export const visibilitySchema = z.enum(['hidden', 'verified_companies', 'all_companies']);
export type Visibility = z.infer<typeof visibilitySchema>;

type VisibilityFields = Pick<Profile, 'visibleInSearch' | 'verifiedCompaniesOnly'>;

export function getVisibility({ visibleInSearch, verifiedCompaniesOnly }: VisibilityFields): Visibility {
  if (!visibleInSearch) {
    return 'hidden';
  }
  return verifiedCompaniesOnly ? 'verified_companies' : 'all_companies';
}

export function toVisibilityFields(visibility: Visibility): VisibilityFields {
  return { visibleInSearch: visibility !== 'hidden', verifiedCompaniesOnly: visibility === 'verified_companies' };
}
