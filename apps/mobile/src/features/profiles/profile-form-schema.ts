import { withErrorCode } from '@fach/domain/errors/field-errors';
import { type Profile, profileUpdateSchema } from '@fach/domain/profiles/profile-schemas';
import { getVisibility, toVisibilityFields, visibilitySchema } from '@fach/domain/profiles/profile-visibility';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

/** A comma between two digits is a decimal comma, as in "koparka 3,5 t". */
function splitSkills(text: string): string[] {
  return text
    .split(/[;\n]|,(?!\d)|(?<!\d),/)
    .map((skill) => skill.trim())
    .filter((skill) => skill !== '');
}

/** The form edits all skills as one text, so an error in one skill is reported at the whole field. */
const skillsTextSchema = z.string().transform((text, context) => {
  const result = profileUpdateSchema.shape.skills.safeParse(splitSkills(text), { reportInput: true });
  for (const issue of result.error?.issues ?? []) {
    context.issues.push({ ...issue, path: [], message: undefined } as z.core.$ZodRawIssue);
  }
  return result.data;
});

export const profileFormSchema = profileUpdateSchema
  .required({ displayName: true, trades: true, region: true, city: true, availability: true })
  .extend({ skills: skillsTextSchema, visibility: visibilitySchema })
  .refine(
    (values) => values.availability !== 'available_from' || values.availableFrom,
    withErrorCode('required', 'availableFrom'),
  )
  .transform(({ visibility, ...update }) => ({ ...update, ...toVisibilityFields(visibility) }));

export function toProfileFormValues(profile: Profile): DefaultValues<z.input<typeof profileFormSchema>> {
  return {
    displayName: profile.displayName ?? '',
    headline: profile.headline,
    trades: profile.trades,
    skills: profile.skills.join(', '),
    region: profile.region ?? '',
    city: profile.city ?? '',
    localityId: profile.localityId,
    availability: profile.availability ?? 'available_now',
    availableFrom: profile.availableFrom,
    phone: profile.phone,
    // Set-up has no default, so that the tradesperson makes the choice.
    visibility: profile.missingFields.length > 0 ? undefined : getVisibility(profile),
  };
}
