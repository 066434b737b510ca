import { z } from 'zod';
import { languageLevelSchema, type LanguageSkill } from './languages.ts';
import { findQualificationDefinition } from './qualification-catalogue.ts';
import type { Qualification } from './qualification-schemas.ts';

const requirementStatusSchema = z.enum(['met', 'comparable', 'expired', 'missing']);
export type RequirementStatus = z.infer<typeof requirementStatusSchema>;

const requirementSchema = z.object({
  /** A qualification's code, or a language's. */
  code: z.string(),
  status: requirementStatusSchema,
  /** The required level. Only a language has one. */
  level: languageLevelSchema.optional(),
});
export type Requirement = z.infer<typeof requirementSchema>;

export const requirementMatchSchema = z.object({
  metCount: z.number(),
  totalCount: z.number(),
  requirements: z.array(requirementSchema),
});
export type RequirementMatch = z.infer<typeof requirementMatchSchema>;

interface OfferRequirements {
  trade: string;
  requiredQualifications: string[];
  requiredLanguages: LanguageSkill[];
}

type HeldQualification = Pick<Qualification, 'code' | 'validUntil'>;

/** What the match reads of a tradesperson. */
export interface Credentials {
  trades: string[];
  qualifications: HeldQualification[];
  languages: LanguageSkill[];
}

export function isExpired({ validUntil }: Pick<Qualification, 'validUntil'>, today: string): boolean {
  return validUntil !== null && validUntil < today;
}

function listCoveredCodes(heldCode: string): string[] {
  return [heldCode, ...(findQualificationDefinition(heldCode)?.implies ?? [])];
}

/** Whether `heldCode` is `requiredCode` or implies it. */
export function coversQualification(heldCode: string, requiredCode: string): boolean {
  return listCoveredCodes(heldCode).includes(requiredCode);
}

/** Whether `heldCode`, or a qualification that it implies, is comparable to `requiredCode`. */
export function isComparableQualification(heldCode: string, requiredCode: string): boolean {
  const comparableCodes = findQualificationDefinition(requiredCode)?.comparableTo ?? [];
  return comparableCodes.some((comparableCode) => coversQualification(heldCode, comparableCode));
}

function getQualificationStatus(
  requiredCode: string,
  qualifications: HeldQualification[],
  today: string,
): RequirementStatus {
  const validQualifications = qualifications.filter((qualification) => !isExpired(qualification, today));
  if (validQualifications.some(({ code }) => coversQualification(code, requiredCode))) return 'met';
  if (validQualifications.some(({ code }) => isComparableQualification(code, requiredCode))) return 'comparable';
  if (qualifications.some(({ code }) => coversQualification(code, requiredCode))) return 'expired';
  return 'missing';
}

function getLanguageStatus(requiredSkill: LanguageSkill, skills: LanguageSkill[]): RequirementStatus {
  const levels = languageLevelSchema.options;
  const skill = skills.find(({ language }) => language === requiredSkill.language);
  return skill && levels.indexOf(skill.level) >= levels.indexOf(requiredSkill.level) ? 'met' : 'missing';
}

export function isVocationalQualification(code: string): boolean {
  return findQualificationDefinition(code)?.category === 'vocational';
}

export function matchRequirements(offer: OfferRequirements, credentials: Credentials, today: string): RequirementMatch {
  // A vocational qualification is issued for one trade, so it counts only in the tradesperson's own trades.
  const qualifications = credentials.trades.includes(offer.trade)
    ? credentials.qualifications
    : credentials.qualifications.filter(({ code }) => !isVocationalQualification(code));

  const requirements: Requirement[] = [
    ...offer.requiredQualifications.map((code) => ({
      code,
      status: getQualificationStatus(code, qualifications, today),
    })),
    ...offer.requiredLanguages.map((skill) => ({
      code: skill.language,
      level: skill.level,
      status: getLanguageStatus(skill, credentials.languages),
    })),
  ];
  const metCount = requirements.filter(({ status }) => status === 'met').length;
  return { metCount, totalCount: requirements.length, requirements };
}
