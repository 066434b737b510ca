import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { createCandidateViewer, selectCandidateSummaries } from '../candidates/candidate-queries.ts';

/** Omits the saved candidates whom `companyId` may no longer see. They return when the access does. */
export async function listSavedCandidates(
  context: QueryContext,
  companyId: string,
  cursor: string | undefined,
): Promise<Page<CandidateListItem>> {
  const query = selectCandidateSummaries(context.database, createCandidateViewer(companyId, context.clock.getNow()))
    .innerJoin('savedCandidates', 'savedCandidates.tradespersonId', 'tradespersonProfiles.userId')
    .select('savedCandidates.savedAt')
    .where('savedCandidates.companyId', '=', companyId);

  const page = await fetchPage(query, {
    cursor,
    sortColumns: ['savedCandidates.savedAt', 'savedCandidates.tradespersonId'],
    getSortKey: (row) => [row.savedAt, row.summary.id],
  });
  return {
    ...page,
    items: page.items.map(({ summary }) => ({ ...summary, distanceKm: null, qualificationStatus: null })),
  };
}

export async function deleteSavedCandidate(database: Database, companyId: string, candidateId: string): Promise<void> {
  await database
    .deleteFrom('savedCandidates')
    .where('companyId', '=', companyId)
    .where('tradespersonId', '=', candidateId)
    .execute();
}
