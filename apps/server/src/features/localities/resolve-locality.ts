import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import type { Database } from '../../database/database.ts';
import { requireLocality } from './locality-queries.ts';

interface LocationInput {
  region?: string | null;
  city?: string | null;
  localityId?: number | null;
}

function getOnlyId([locality, otherLocality]: { id: number }[]): number | null {
  return locality && !otherLocality ? locality.id : null;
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
  const namesakes = await database
    .selectFrom('localityKeys')
    .innerJoin('localities', 'localities.id', 'localityKeys.localityId')
    .select(['id', 'name'])
    .where('key', '=', normalizeSearchText(city))
    .where('isName', '=', true)
    .where('region', '=', region)
    .execute();
  // Fürth and Furth have the same key, so the typed diacritics decide between them.
  const equallySpelled = namesakes.filter(({ name }) => name.toLowerCase().startsWith(city.toLowerCase()));
  return getOnlyId(namesakes) ?? getOnlyId(equallySpelled);
}
