import type { Page } from '@fach/domain/pagination/page-schemas';
import type { SavedOffer } from '@fach/domain/saved-offers/saved-offer-schemas';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { addRequirementMatches, type OfferViewer } from '../offers/add-requirement-matches.ts';
import { selectOfferSummaries } from '../offers/offer-queries.ts';

/** Lists open and closed offers, the most recently saved first. */
export async function listSavedOffers(
  context: QueryContext,
  tradesperson: OfferViewer,
  cursor: string | undefined,
): Promise<Page<SavedOffer>> {
  const query = selectOfferSummaries(context, tradesperson.id)
    .innerJoin('savedOffers', 'savedOffers.offerId', 'offers.id')
    .select('savedOffers.savedAt')
    .where('savedOffers.userId', '=', tradesperson.id);
  const page = await fetchPage(query, {
    cursor,
    sortColumns: ['savedOffers.savedAt', 'savedOffers.offerId'],
    getSortKey: (offer) => [offer.savedAt, offer.id],
  });
  return addRequirementMatches(context, tradesperson, page);
}

export async function deleteSavedOffer(database: Database, userId: string, offerId: string): Promise<void> {
  await database.deleteFrom('savedOffers').where('userId', '=', userId).where('offerId', '=', offerId).execute();
}
