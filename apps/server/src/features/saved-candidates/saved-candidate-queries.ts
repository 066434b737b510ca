import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectCandidateSummaries } from '../candidates/candidate-queries.ts';

/** Omits the saved candidates whom `companyId` may no longer see. They return when the access does. */
export function listSavedCandidates(
  context: QueryContext,
  companyId: string,
  cursor: string | undefined,
): Promise<Page<CandidateListItem>> {
  const query = selectCandidateSummaries(context, companyId)
    .innerJoin('savedCandidates', 'savedCandidates.tradespersonId', 'tradespersonProfiles.userId')
    .select(['savedCandidates.savedAt', sql.lit(null).as('distanceKm'), sql.lit(null).as('qualificationStatus')])
    .where('savedCandidates.companyId', '=', companyId);

  return fetchPage(query, {
    cursor,
    sortColumns: ['savedCandidates.savedAt', 'savedCandidates.tradespersonId'],
    getSortKey: (candidate) => [candidate.savedAt, candidate.id],
  });
}

export async function deleteSavedCandidate(database: Database, companyId: string, candidateId: string): Promise<void> {
  await database
    .deleteFrom('savedCandidates')
    .where('companyId', '=', companyId)
    .where('tradespersonId', '=', candidateId)
    .execute();
}
