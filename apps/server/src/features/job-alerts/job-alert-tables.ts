import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import type { Timestamp } from '../../database/column-types.ts';

/** `filters` and the columns that follow from it. */
export interface JobAlertFilterColumns {
  filters: OfferFilters;
  /** Equal for filters that differ only in spelling or order. */
  filtersHash: string;
  /** `buildSearchQuery(filters)`. */
  searchQuery: string | null;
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
  /** The alerts that an offer has notified. */
  jobAlertMatches: {
    offerId: string;
    jobAlertId: string;
  };
}
