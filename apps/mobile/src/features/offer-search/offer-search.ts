import { jobAlertSchema } from '@fach/domain/job-alerts/job-alert-schemas';
import { type OfferFilters, removeEmptyFilters } from '@fach/domain/offer-search/offer-filters';
import type { z } from 'zod';
import type { SearchArea } from '../localities/search-area.ts';

/** The filters, and the locality of `filters.localityId` for showing its name. A job alert is a stored search. */
export const offerSearchSchema = jobAlertSchema.pick({ filters: true, locality: true });
export type OfferSearch = z.infer<typeof offerSearchSchema>;

export interface OfferSearchProps {
  search: OfferSearch;
  onChange: (search: OfferSearch) => void;
}

export const EMPTY_SEARCH: OfferSearch = { filters: {}, locality: null };

export function updateFilters(search: OfferSearch, update: OfferFilters): OfferSearch {
  return { ...search, filters: removeEmptyFilters({ ...search.filters, ...update }) };
}

export function getSearchArea({ filters: { radiusKm }, locality }: OfferSearch): SearchArea | undefined {
  return locality && radiusKm !== undefined ? { locality, radiusKm } : undefined;
}

export function updateSearchArea(search: OfferSearch, area: SearchArea | undefined): OfferSearch {
  return updateFilters(
    { ...search, locality: area?.locality ?? null },
    { localityId: area?.locality.id, radiusKm: area?.radiusKm },
  );
}
