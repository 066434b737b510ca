import { getToday } from '@fach/domain/dates/dates';
import { getMissingProfileFields } from '@fach/domain/profiles/profile-completeness';
import type { Profile, ProfileUpdate } from '@fach/domain/profiles/profile-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { indexCandidate } from '../candidates/index-candidate.ts';
import { resolveLocality } from '../localities/resolve-locality.ts';
import { parsePhoneNumber } from './parse-phone-number.ts';

type AvailabilityFields = Pick<Profile, 'availability' | 'availableFrom'>;

/** A stored date that has passed stays valid, so that it never blocks saving another field. */
function validateAvailableFrom(profile: AvailabilityFields, storedDate: string | null, today: string): string | null {
  if (profile.availability !== 'available_from') {
    return null;
  }
  if (profile.availableFrom === null) {
    throw createFieldError('availableFrom', 'required');
  }
  if (profile.availableFrom < today && profile.availableFrom !== storedDate) {
    throw createFieldError('availableFrom', 'date_in_past');
  }
  return profile.availableFrom;
}

export async function updateProfile(
  { database, clock }: Dependencies,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  const today = getToday(clock.getNow());

  await database.transaction().execute(async (transaction) => {
    const storedProfile = await transaction
      .selectFrom('tradespersonProfiles')
      .selectAll()
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('tradesperson profile', userId));
    const profile = { ...storedProfile, ...update };
    // The stored locality can be the one nearest to an unlisted village, so it stays until the location changes.
    const hasMoved = profile.city !== storedProfile.city || profile.region !== storedProfile.region;
    const localityId = hasMoved ? update.localityId : profile.localityId;

    await transaction
      .updateTable('tradespersonProfiles')
      .set({
        ...update,
        phone: update.phone && parsePhoneNumber(update.phone, 'phone'),
        localityId: await resolveLocality(transaction, { ...profile, localityId }),
        availableFrom: validateAvailableFrom(profile, storedProfile.availableFrom, today),
        isComplete: getMissingProfileFields(profile).length === 0,
      })
      .where('userId', '=', userId)
      .execute();
    await indexCandidate(transaction, userId);
  });
}
