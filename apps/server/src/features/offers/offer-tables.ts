import type { OfferStatus, OfferType } from '@fach/domain/offers/offer-schemas';
import type { Timestamp } from '../../database/column-types.ts';

export interface OfferTables {
  offers: {
    id: string;
    companyId: string;
    title: string;
    trade: string;
    type: OfferType;
    description: string;
    requirements: string;
    region: string;
    city: string;
    /** `normalizeSearchText(city)`. */
    cityKey: string;
    payText: string | null;
    startDate: string | null;
    status: OfferStatus;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    publishedAt: Timestamp;
    closedAt: Timestamp | null;
  };
}
