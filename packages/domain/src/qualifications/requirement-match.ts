import { z } from 'zod';
import { languageLevelSchema, type LanguageSkill } from './languages.ts';
import { findQualificationDefinition } from './qualification-catalogue.ts';
import { type Qualification, qualificationSchema } from './qualification-schemas.ts';

const requirementStatusSchema = z.enum(['met', 'comparable', 'expired', 'missing']);
export type RequirementStatus = z.infer<typeof requirementStatusSchema>;

const heldQualificationSchema = qualificationSchema.pick({ code: true, validUntil: true });
type HeldQualification = z.infer<typeof heldQualificationSchema>;

const requirementSchema = z.object({
  /** A qualification's code, or a language's. */
  code: z.string(),
  status: requirementStatusSchema,
  /** The required level. Only a language has one. */
  level: languageLevelSchema.optional(),
  /** The tradesperson's qualification that determines `status`. */
  heldQualification: heldQualificationSchema.optional(),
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

/** What the match reads of a tradesperson. */
export interface Credentials {
  trades: string[];
  qualifications: HeldQualification[];
  languages: LanguageSkill[];
}

export function isExpired({ validUntil }: Pick<Qualification, 'validUntil'>, today: string): boolean {
  return validUntil !== null && validUntil < today;
}

/** Whether `heldCode` is `requiredCode` or implies it. */
export function coversQualification(heldCode: string, requiredCode: string): boolean {
  return heldCode === requiredCode || (findQualificationDefinition(heldCode)?.implies ?? []).includes(requiredCode);
}

/** Whether `heldCode`, or a qualification that it implies, is comparable to `requiredCode`. */
export function isComparableQualification(heldCode: string, requiredCode: string): boolean {
  const comparableCodes = findQualificationDefinition(requiredCode)?.comparableTo ?? [];
  return comparableCodes.some((comparableCode) => coversQualification(heldCode, comparableCode));
}

function matchQualification(code: string, qualifications: HeldQualification[], today: string): Requirement {
  const validQualifications = qualifications.filter((held) => !isExpired(held, today));

  const coveringQualification = validQualifications.find((held) => coversQualification(held.code, code));
  if (coveringQualification) return { code, status: 'met', heldQualification: coveringQualification };

  const comparableQualification = validQualifications.find((held) => isComparableQualification(held.code, code));
  if (comparableQualification) return { code, status: 'comparable', heldQualification: comparableQualification };

  const expiredQualification = qualifications.find((held) => coversQualification(held.code, code));
  if (expiredQualification) return { code, status: 'expired', heldQualification: expiredQualification };

  return { code, status: 'missing' };
}

function matchLanguage({ language, level }: LanguageSkill, skills: LanguageSkill[]): Requirement {
  const levels = languageLevelSchema.options;
  const isMet = skills.some(
    (skill) => skill.language === language && levels.indexOf(skill.level) >= levels.indexOf(level),
  );
  return { code: language, status: isMet ? 'met' : 'missing', level };
}

export function isVocationalQualification(code: string): boolean {
  return findQualificationDefinition(code)?.category === 'vocational';
}

export function matchRequirements(offer: OfferRequirements, credentials: Credentials, today: string): RequirementMatch {
  // A vocational qualification is issued for one trade, so it counts only in the tradesperson's own trades.
  const qualifications = credentials.trades.includes(offer.trade)
    ? credentials.qualifications
    : credentials.qualifications.filter(({ code }) => !isVocationalQualification(code));

  const requirements = [
    ...offer.requiredQualifications.map((code) => matchQualification(code, qualifications, today)),
    ...offer.requiredLanguages.map((skill) => matchLanguage(skill, credentials.languages)),
  ];
  const metCount = requirements.filter(({ status }) => status === 'met').length;
  return { metCount, totalCount: requirements.length, requirements };
}
