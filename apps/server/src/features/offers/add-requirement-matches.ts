import { getToday } from '@fach/domain/dates/dates';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { matchRequirements, type RequirementMatch } from '@fach/domain/qualifications/requirement-match';
import type { QueryContext } from '../../dependencies.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { findCredentials } from '../qualifications/qualification-queries.ts';

export type OfferRequirements = Pick<Offer, 'trade' | 'requiredQualifications' | 'requiredLanguages'>;

/** Loads the credentials of `viewer` once. The returned function gives `null` unless `viewer` is a tradesperson. */
export async function createRequirementMatcher(
  { database, clock }: QueryContext,
  viewer: Viewer | null,
): Promise<(offer: OfferRequirements) => RequirementMatch | null> {
  const credentials = viewer?.role === 'tradesperson' ? await findCredentials(database, viewer.id) : null;
  if (!credentials) {
    return () => null;
  }
  const today = getToday(clock.getNow());
  return (offer) => matchRequirements(offer, credentials, today);
}

/** Completes a page of `selectOfferSummaries` rows, with one query for the whole page. */
export async function addRequirementMatches<Row extends OfferRequirements>(
  context: QueryContext,
  viewer: Viewer | null,
  page: Page<Row>,
): Promise<Page<Row & Pick<Offer, 'requirementMatch'>>> {
  const matchOffer = await createRequirementMatcher(context, viewer);
  return { ...page, items: page.items.map((offer) => ({ ...offer, requirementMatch: matchOffer(offer) })) };
}
