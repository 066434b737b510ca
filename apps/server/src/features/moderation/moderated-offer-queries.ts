import { PAGE_SIZE } from '@fach/domain/pagination/page-schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export type ModeratedOffer = Selectable<Tables['offers']>;

/** Also finds a removed offer and a suspended company's offer. */
export function findModeratedOffer(database: Database, offerId: string): Promise<ModeratedOffer | undefined> {
  return database.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirst();
}

export function listNewestOpenOffers(database: Database, companyId: string): Promise<{ id: string; title: string }[]> {
  return database
    .selectFrom('offers')
    .select(['id', 'title'])
    .where('companyId', '=', companyId)
    .where('status', '=', 'open')
    .orderBy('publishedAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
}
