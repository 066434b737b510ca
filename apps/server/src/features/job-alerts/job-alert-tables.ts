import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import type { Timestamp } from '../../database/column-types.ts';

/** `filters` and the columns that follow from it. */
export interface JobAlertFilterColumns {
  filters: OfferFilters;
  /** Equal for filters that differ only in spelling or order. */
  filtersHash: string;
  /** The `tsquery` of `listOfferConditions(filters)`. */
  searchQuery: string;
  localityId: number | null;
  radiusKm: number | null;
  minHourlyPay: number | null;
  /** Every trade and region that a matching offer can have, or `WILDCARD`. The index on them preselects alerts. */
  trades: string[];
  regions: string[];
}

export interface JobAlertTables {
  jobAlerts: JobAlertFilterColumns & {
    id: string;
    userId: string;
    active: boolean;
    createdAt: Timestamp;
  };
  jobAlertMatches: {
    offerId: string;
    /** The alerts that the offer has notified. The id of a deleted alert stays, and identifies no user. */
    jobAlertIds: string[];
  };
}
