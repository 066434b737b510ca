import { type RawBuilder, sql } from 'kysely';
import type { Viewer } from '../accounts/viewer.ts';

/** The enclosing query must select from `offers`. The subquery is uncorrelated, so it runs once for a whole page. */
export function isOfferSaved(viewer: Viewer | null): RawBuilder<boolean> {
  return viewer?.role === 'tradesperson'
    ? sql`offers.id in (select offer_id from saved_offers where user_id = ${viewer.id})`
    : sql.lit(false);
}
