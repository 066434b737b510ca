import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import { getMaxHourlyPay } from '@fach/domain/offers/pay';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import type { Database } from '../../database/database.ts';
import { resolveLocality } from '../localities/resolve-locality.ts';

interface OfferColumns extends OfferInput {
  cityKey: string;
  maxHourlyPay: number | null;
}

/** Returns the columns that follow from what the company typed. */
export async function toOfferColumns(database: Database, input: OfferInput): Promise<OfferColumns> {
  return {
    ...input,
    cityKey: normalizeSearchText(input.city),
    localityId: await resolveLocality(database, input),
    maxHourlyPay: getMaxHourlyPay(input.pay, input.workConditions.weeklyHours),
  };
}
