import { getToday } from '@fach/domain/dates/dates';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { matchRequirements, type RequirementMatch } from '@fach/domain/qualifications/requirement-match';
import type { QueryContext } from '../../dependencies.ts';
import type { SessionUser } from '../sign-in/session-queries.ts';

export type OfferRequirements = Pick<Offer, 'trade' | 'requiredQualifications' | 'requiredLanguages'>;
export type OfferViewer = Pick<SessionUser, 'id' | 'credentials'>;

/** The returned function gives `null` unless `viewer` is a tradesperson. */
export function createRequirementMatcher(
  { clock }: QueryContext,
  viewer: OfferViewer | null,
): (offer: OfferRequirements) => RequirementMatch | null {
  const today = getToday(clock.getNow());
  return (offer) => (viewer?.credentials ? matchRequirements(offer, viewer.credentials, today) : null);
}

/** Completes a page of `selectOfferSummaries` rows. */
export function addRequirementMatches<Row extends OfferRequirements>(
  context: QueryContext,
  viewer: OfferViewer | null,
  page: Page<Row>,
): Page<Row & Pick<Offer, 'requirementMatch'>> {
  const matchOffer = createRequirementMatcher(context, viewer);
  return { ...page, items: page.items.map((offer) => ({ ...offer, requirementMatch: matchOffer(offer) })) };
}
