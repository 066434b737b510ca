import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import type { Database } from '../../database/database.ts';
import { requireLocality } from './locality-queries.ts';

interface LocationInput {
  region?: string | null;
  city?: string | null;
  localityId?: number | null;
}

/** Returns the id to store: `localityId` if given, else that of the only locality in `region` named `city`. */
export async function resolveLocality(
  database: Database,
  { region, city, localityId }: LocationInput,
): Promise<number | null> {
  if (localityId) {
    await requireLocality(database, localityId);
    return localityId;
  }
  if (!region || !city) {
    return null;
  }
  const [locality, namesake] = await database
    .selectFrom('localityKeys')
    .innerJoin('localities', 'localities.id', 'localityKeys.localityId')
    .select('id')
    .where('key', '=', normalizeSearchText(city))
    .where('isName', '=', true)
    .where('region', '=', region)
    .execute();
  return locality && !namesake ? locality.id : null;
}
