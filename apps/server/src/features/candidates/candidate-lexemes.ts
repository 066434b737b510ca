import type { CandidateFilters } from '@fach/domain/candidates/candidate-filters';
import type { Profile } from '@fach/domain/profiles/profile-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { toAttributeConditions, toAttributeLexemes } from '../listings/lexemes.ts';
import { listAcceptedCodes } from '../qualifications/qualification-filter.ts';

export interface SearchableCandidate extends Pick<
  Profile,
  'trades' | 'region' | 'city' | 'availability' | 'languages' | 'workCountries'
> {
  /** Includes the expired qualifications. */
  qualificationCodes: string[];
}

/** Lists the lexemes of every filter that the candidate matches today or on some other day. */
export function listCandidateLexemes(candidate: SearchableCandidate): string[] {
  const { city, availability } = candidate;
  return toAttributeLexemes({
    region: candidate.region,
    city: city && normalizeSearchText(city),
    availability: availability === 'available_from' ? [availability, 'available_now'] : availability,
    qualification: candidate.qualificationCodes,
    language: candidate.languages.map((skill) => skill.language),
    workCountry: candidate.workCountries,
  });
}

/** Lists the `tsquery` conditions of every filter but the trade and the radius. */
export function listCandidateConditions(filters: CandidateFilters): string[] {
  const { region, city, availability, qualification, language, workCountry } = filters;
  return toAttributeConditions({
    region,
    city: city ? normalizeSearchText(city) : undefined,
    availability,
    qualification: qualification && listAcceptedCodes(qualification),
    language,
    workCountry,
  });
}
