import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';

/** Returns the columns that follow from what the company typed. */
export function toOfferColumns(input: OfferInput): OfferInput & { cityKey: string } {
  return { ...input, cityKey: normalizeSearchText(input.city) };
}
