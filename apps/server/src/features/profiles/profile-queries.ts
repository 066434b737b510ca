import { getToday } from '@fach/domain/dates/dates';
import { getMissingProfileFields } from '@fach/domain/profiles/profile-completeness';
import type { Profile } from '@fach/domain/profiles/profile-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectCurrentAvailability, selectFutureAvailableFrom } from './current-availability.ts';

export async function getProfile({ database, clock }: QueryContext, userId: string): Promise<Profile> {
  const today = getToday(clock.getNow());
  const profile = await database
    .selectFrom('tradespersonProfiles')
    .select([
      'userId as id',
      'displayName',
      'headline',
      'trades',
      'skills',
      'region',
      'city',
      selectCurrentAvailability(today).as('availability'),
      selectFutureAvailableFrom(today).as('availableFrom'),
      'phone',
      'visibleInSearch',
      'verifiedCompaniesOnly',
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('tradesperson profile', userId));
  return { ...profile, missingFields: getMissingProfileFields(profile) };
}
