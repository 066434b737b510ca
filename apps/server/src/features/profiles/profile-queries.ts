import { getToday } from '@fach/domain/dates/dates';
import { getMissingProfileFields } from '@fach/domain/profiles/profile-completeness';
import type { Profile } from '@fach/domain/profiles/profile-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectWeeklyViewerCount } from '../profile-views/profile-view-queries.ts';
import { selectCurrentAvailability, selectFutureAvailableFrom } from './current-availability.ts';

export async function getProfile({ database, clock }: QueryContext, userId: string): Promise<Profile> {
  const now = clock.getNow();
  const today = getToday(now);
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
      'localityId',
      selectCurrentAvailability(today).as('availability'),
      selectFutureAvailableFrom(today).as('availableFrom'),
      'phone',
      'languages',
      'workCountries',
      'visibleInSearch',
      'verifiedCompaniesOnly',
      selectWeeklyViewerCount(userId, now).as('weeklyViewerCount'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('tradesperson profile', userId));
  return { ...profile, missingFields: getMissingProfileFields(profile) };
}
