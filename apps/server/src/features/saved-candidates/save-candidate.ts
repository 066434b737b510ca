import { sql } from 'kysely';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { canViewCandidate } from '../candidates/can-view-candidate.ts';
import { lockCandidate } from '../candidates/candidate-queries.ts';

const MAX_SAVED_CANDIDATE_COUNT = 1000;

async function exceedsLimit(transaction: Database, companyId: string): Promise<boolean> {
  const { savedCount } = await transaction
    .selectFrom('savedCandidates')
    .select(sql<number>`count(*)::integer`.as('savedCount'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return savedCount > MAX_SAVED_CANDIDATE_COUNT;
}

async function deleteInaccessibleCandidates(transaction: Database, companyId: string, now: Date): Promise<void> {
  await transaction
    .deleteFrom('savedCandidates')
    .using('tradespersonProfiles')
    .whereRef('tradespersonProfiles.userId', '=', 'savedCandidates.tradespersonId')
    .where('savedCandidates.companyId', '=', companyId)
    .where((builder) => builder.not(canViewCandidate(companyId, now)))
    .execute();
}

export async function saveCandidate(
  { database, clock }: QueryContext,
  companyId: string,
  candidateId: string,
): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    // The lock keeps parallel requests within the limit.
    await acquireLock(transaction, `saved-candidates:${companyId}`);
    await lockCandidate(transaction, companyId, candidateId, now);
    await transaction
      .insertInto('savedCandidates')
      .values({ companyId, tradespersonId: candidateId, savedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (!(await exceedsLimit(transaction, companyId))) {
      return;
    }

    // The company can neither see nor remove these rows, so they must not use up its limit.
    await deleteInaccessibleCandidates(transaction, companyId, now);
    if (await exceedsLimit(transaction, companyId)) {
      const limit = MAX_SAVED_CANDIDATE_COUNT;
      throw new ApiError('limit_reached', `company ${companyId} already has ${limit} saved candidates`, { limit });
    }
  });
}
