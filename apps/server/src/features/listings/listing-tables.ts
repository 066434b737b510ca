/** What a search filters and sorts by, derived from an offer or a profile by `buildListing`. */
export interface Listing {
  /** The id of the offer or the tradesperson. */
  id: string;
  listedAt: string;
  latitude: number | null;
  longitude: number | null;
  searchVector: string;
}

export interface ListingTables {
  /** One row for each open offer. */
  offerListings: Listing & { maxHourlyPay: number | null };
  /** One row for each complete profile. A hidden profile keeps its row, so the heap stays in `listedAt` order. */
  candidateListings: Listing & { isVisible: boolean };
}

export type ListingTable = keyof ListingTables;
