import type { Page } from '@fach/domain/pagination/page-schemas';
import type { SavedOffer } from '@fach/domain/saved-offers/saved-offer-schemas';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { addRequirementMatches } from '../offers/add-requirement-matches.ts';
import { selectOfferSummaries } from '../offers/offer-queries.ts';

/** Lists open and closed offers, the most recently saved first. */
export async function listSavedOffers(
  context: QueryContext,
  tradesperson: Viewer,
  cursor: string | undefined,
): Promise<Page<SavedOffer>> {
  const query = selectOfferSummaries(context, tradesperson)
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
