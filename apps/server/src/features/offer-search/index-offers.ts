import { idSchema } from '@fach/domain/ids/id-schemas';
import type { OfferStatus } from '@fach/domain/offers/offer-schemas';
import { getMaxHourlyPay } from '@fach/domain/offers/pay';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask } from '../../jobs/task.ts';
import { buildListing } from '../listings/build-listing.ts';
import type { Listing } from '../listings/listing-tables.ts';
import { listOfferLexemes, type SearchableOffer } from './offer-lexemes.ts';

/** An offer of the maximum length takes about 50 ms to index, and a batch must stay within the statement timeout. */
const BATCH_SIZE = 10;

interface IndexedOffer extends SearchableOffer, Pick<Listing, 'id' | 'latitude' | 'longitude'> {
  status: OfferStatus;
  publishedAt: string;
}

export function buildOfferListing(offer: IndexedOffer): Tables['offerListings'] {
  const source = { ...offer, listedAt: offer.publishedAt, trades: [offer.trade] };
  const maxHourlyPay = getMaxHourlyPay(offer.pay, offer.workConditions.weeklyHours);
  const lexemes = listOfferLexemes(offer, maxHourlyPay);
  return { ...buildListing('offerListings', source, lexemes), maxHourlyPay };
}

function selectOffersForUpdate(transaction: Database): SelectQueryBuilder<Tables, 'offers', IndexedOffer> {
  return transaction
    .selectFrom('offers')
    .innerJoin('companyProfiles', 'companyProfiles.userId', 'offers.companyId')
    .leftJoin('localities', 'localities.id', 'offers.localityId')
    .selectAll('offers')
    .select(['companyProfiles.name as companyName', 'latitude', 'longitude'])
    .forNoKeyUpdate('offers');
}

async function saveOfferListings(transaction: Database, offers: IndexedOffer[]): Promise<void> {
  const listings = offers.filter((offer) => offer.status === 'open').map(buildOfferListing);
  if (listings.length === 0) {
    return;
  }
  await transaction
    .insertInto('offerListings')
    .values(listings)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((builder) => ({
        latitude: builder.ref('excluded.latitude'),
        longitude: builder.ref('excluded.longitude'),
        maxHourlyPay: builder.ref('excluded.maxHourlyPay'),
        searchVector: builder.ref('excluded.searchVector'),
      })),
    )
    .execute();
}

/** Call it in the transaction that publishes, edits or reopens the offer. */
export async function indexOffer(transaction: Database, offerId: string): Promise<void> {
  const offers = await selectOffersForUpdate(transaction).where('offers.id', '=', offerId).execute();
  await saveOfferListings(transaction, offers);
}

/** Call it in the transaction that renames the company. It indexes one batch, and leaves any others to the worker. */
export async function indexCompanyOffers(
  transaction: Database,
  companyId: string,
  afterOfferId?: string,
): Promise<void> {
  // Closed offers are locked too, so that one being reopened is not listed under the old name.
  let query = selectOffersForUpdate(transaction).where('offers.companyId', '=', companyId);
  if (afterOfferId) {
    query = query.where('offers.id', '>', afterOfferId);
  }
  const offers = await query.orderBy('offers.id').limit(BATCH_SIZE).execute();
  await saveOfferListings(transaction, offers);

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
