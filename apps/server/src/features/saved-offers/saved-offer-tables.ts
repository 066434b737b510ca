import type { Timestamp } from '../../database/column-types.ts';

export interface SavedOfferTables {
  savedOffers: { userId: string; offerId: string; savedAt: Timestamp };
}
