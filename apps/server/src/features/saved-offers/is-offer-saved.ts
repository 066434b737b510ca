import { type RawBuilder, sql } from 'kysely';

/** The enclosing query must select from `offers`. The subquery is uncorrelated, so it runs once for a whole page. */
export function isOfferSaved(viewerId: string | undefined): RawBuilder<boolean> {
  return viewerId ? sql`offers.id in (select offer_id from saved_offers where user_id = ${viewerId})` : sql.lit(false);
}
