/** The optional parts of a profile, in descending order of their value to a company. */
const PROFILE_STEPS = ['phone', 'experience', 'qualifications', 'documents', 'languages', 'education'] as const;
export type ProfileStep = (typeof PROFILE_STEPS)[number];

/** The stored text or list of each step. */
type ProfileParts = Record<ProfileStep, string | unknown[] | null>;

/** Returns the most valuable step that is neither done nor in `skippedSteps`. */
export function findNextProfileStep(parts: ProfileParts, skippedSteps: ProfileStep[]): ProfileStep | undefined {
  return PROFILE_STEPS.find((step) => !parts[step]?.length && !skippedSteps.includes(step));
}
