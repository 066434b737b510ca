import type { CandidateSearchQuery } from '@fach/domain/candidates/candidate-filters';
import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { selectPage, toPage } from '../../http/pagination.ts';
import { buildListingSearch, type ListingSearch } from '../listings/listing-search.ts';
import { selectMatchingIds } from '../listings/select-matching-ids.ts';
import { selectDistanceKm } from '../localities/locality-distance.ts';
import { selectCurrentAvailability } from '../profiles/current-availability.ts';
import {
  holdsValidQualification,
  listAcceptedCodes,
  listCoveringCodes,
} from '../qualifications/qualification-filter.ts';
import { isVisibleInSearch } from './can-view-candidate.ts';
import { listCandidateConditions } from './candidate-lexemes.ts';
import { type CandidateViewer, createCandidateViewer, selectCandidateSummaries } from './candidate-queries.ts';

type SearchParameters = ListingSearch &
  CandidateViewer &
  Pick<CandidateSearchQuery, 'availability' | 'localityId'> & { acceptedCodes?: string[]; coveringCodes?: string[] };

/** Selects the candidate of `listing`, under the conditions that depend on the company or on the date. */
function selectLiveCandidate(database: Database, search: SearchParameters): Expression<unknown> {
  const { companyId, today, availability, acceptedCodes } = search;
  let query = selectCandidateSummaries(database, search)
    .where('tradespersonProfiles.userId', '=', sql.ref<string>('listing.id'))
    // An application gives access to a profile, and does not add it to the company's search results.
    .where(isVisibleInSearch(companyId));
  if (availability) query = query.where(selectCurrentAvailability(today), '=', availability);
  if (acceptedCodes) query = query.where(holdsValidQualification(acceptedCodes, today));
  return query.clearSelect();
}

const fetchMatchingCandidates = prepareQuery(
  ({ database }, search: SearchParameters) => {
    const { localityId, coveringCodes, today } = search;
    const candidateIds = selectMatchingIds('candidateListings', search, {
      listingCondition: sql`is_visible`,
      liveRow: selectLiveCandidate(database, search),
    });
    const distanceKm: RawBuilder<number | null> =
      localityId === undefined
        ? sql.lit(null)
        : selectDistanceKm(sql.ref('tradespersonProfiles.localityId'), localityId);
    const qualificationStatus: RawBuilder<CandidateListItem['qualificationStatus']> = coveringCodes
      ? sql`case when ${holdsValidQualification(coveringCodes, today)} then 'met' else 'comparable' end`
      : sql.lit(null);

    const candidates = selectCandidateSummaries(database, search)
      .select(['createdAt', distanceKm.as('distanceKm'), qualificationStatus.as('qualificationStatus')])
      .where(sql<boolean>`user_id = any(${candidateIds})`);
    return selectPage(candidates, ['createdAt', 'userId']);
  },
  { literalNames: ['indexQueryCount'] },
);

export async function searchCandidates(
  context: QueryContext,
  companyId: string,
  query: CandidateSearchQuery,
): Promise<Page<CandidateListItem>> {
  const { trade, availability, localityId, qualification } = query;
  const listingQuery = { ...query, trades: trade ? [trade] : [], conditions: listCandidateConditions(query) };
  const rows = await fetchMatchingCandidates(context, {
    ...(await buildListingSearch(context.database, 'candidateListings', listingQuery)),
    ...createCandidateViewer(companyId, context.clock.getNow()),
    availability,
    localityId,
    acceptedCodes: qualification ? listAcceptedCodes(qualification) : undefined,
    coveringCodes: qualification ? listCoveringCodes(qualification) : undefined,
  });
  const candidates = rows.map(({ summary, ...columns }) => ({ ...summary, ...columns }));
  return toPage(candidates, (candidate) => [candidate.createdAt, candidate.id]);
}
