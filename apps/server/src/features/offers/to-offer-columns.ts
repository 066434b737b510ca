import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import { getMaxHourlyPay } from '@fach/domain/offers/pay';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';

interface OfferColumns extends OfferInput {
  cityKey: string;
  maxHourlyPay: number | null;
}

/** Returns the columns that follow from what the company typed. */
export function toOfferColumns(input: OfferInput): OfferColumns {
  return {
    ...input,
    cityKey: normalizeSearchText(input.city),
    maxHourlyPay: getMaxHourlyPay(input.pay, input.workConditions.weeklyHours),
  };
}
