import { idSchema } from '@fach/domain/ids/id-schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask } from '../../jobs/task.ts';
import { buildSearchVector, type IndexedOffer } from './search-vectors.ts';

const BATCH_SIZE = 100;

function selectOffersForUpdate(
  transaction: Database,
): SelectQueryBuilder<Tables, 'offers' | 'companyProfiles', IndexedOffer & { id: string }> {
  return transaction
    .selectFrom('offers')
    .innerJoin('companyProfiles', 'companyProfiles.userId', 'offers.companyId')
    .selectAll('offers')
    .select('companyProfiles.name as companyName')
    .forNoKeyUpdate('offers');
}

async function updateSearchColumns(transaction: Database, offers: (IndexedOffer & { id: string })[]): Promise<void> {
  for (const offer of offers) {
    await sql`
      update offers set
        search_vector = ${buildSearchVector(offer)},
        locality_position = (select point(longitude, latitude) from localities where id = offers.locality_id)
      where id = ${offer.id}
    `.execute(transaction);
  }
}

/** Call it in the transaction that inserts or edits the offer. */
export async function indexOffer(transaction: Database, offerId: string): Promise<void> {
  const offers = await selectOffersForUpdate(transaction).where('offers.id', '=', offerId).execute();
  await updateSearchColumns(transaction, offers);
}

/** Call it in the transaction that renames the company. It indexes one batch, and leaves any others to the worker. */
export async function indexCompanyOffers(
  transaction: Database,
  companyId: string,
  afterOfferId?: string,
): Promise<void> {
  let query = selectOffersForUpdate(transaction).where('offers.companyId', '=', companyId);
  if (afterOfferId) {
    query = query.where('offers.id', '>', afterOfferId);
  }
  const offers = await query.orderBy('offers.id').limit(BATCH_SIZE).execute();
  await updateSearchColumns(transaction, offers);

  const lastOfferOfFullBatch = offers[BATCH_SIZE - 1];
  if (lastOfferOfFullBatch) {
    await enqueueJob(transaction, INDEX_COMPANY_OFFERS_TASK, { companyId, afterOfferId: lastOfferOfFullBatch.id });
  }
}

export const INDEX_COMPANY_OFFERS_TASK = defineTask({
  name: 'index_company_offers',
  payloadSchema: z.object({ companyId: idSchema, afterOfferId: idSchema }),
  run: ({ database }, { companyId, afterOfferId }) =>
    database.transaction().execute((transaction) => indexCompanyOffers(transaction, companyId, afterOfferId)),
});
