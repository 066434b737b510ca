import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { searchCandidates } from '@fach/server/features/candidates/search-candidates';
import { recordCandidateAccess } from '@fach/server/features/profile-views/record-candidate-access';
import { saveCandidate } from '@fach/server/features/saved-candidates/save-candidate';
import { type DemoMarketplace, setClockHoursAgo } from './demo-marketplace.ts';

const SEARCHING_COMPANY_COUNT = 3;
const SAVED_CANDIDATE_COUNT = 3;

/** The first companies open and save the oldest profiles of their main trade. */
export async function createDemoCandidateActivity(
  dependencies: LocalDependencies,
  { companies }: DemoMarketplace,
): Promise<void> {
  for (const [index, company] of companies.slice(0, SEARCHING_COMPANY_COUNT).entries()) {
    setClockHoursAgo(dependencies, 20 + 25 * index);
    const { items } = await searchCandidates(dependencies, company.id, { trade: company.trades[0] });
    for (const candidate of items.slice(-SAVED_CANDIDATE_COUNT)) {
      await recordCandidateAccess(dependencies, {
        companyId: company.id,
        candidateId: candidate.id,
        resource: 'profile',
      });
      await saveCandidate(dependencies, company.id, candidate.id);
    }
  }
}
