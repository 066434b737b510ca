import { getToday } from '@fach/domain/dates/dates';
import type { ViewedResource } from '@fach/domain/profile-views/profile-view-schemas';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { lockCandidate } from '../candidates/candidate-queries.ts';
import { enforceDailyCandidateLimit } from './enforce-daily-candidate-limit.ts';

interface CandidateAccess {
  companyId: string;
  candidateId: string;
  resource: ViewedResource;
  /** Required exactly when `resource` is `document`. */
  documentId?: string;
}

/**
 * Must precede every response that gives a company a candidate's profile or a download link.
 * Throws `not_found` unless `canViewCandidate` holds, and `rate_limited` past the company's daily limit.
 */
export async function recordCandidateAccess({ database, clock }: QueryContext, access: CandidateAccess): Promise<void> {
  const { companyId, candidateId, resource, documentId } = access;
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const { isApplicant } = await lockCandidate(transaction, companyId, candidateId, now);
    if (!isApplicant) {
      await enforceDailyCandidateLimit(transaction, companyId, candidateId, now);
    }

    await transaction
      .insertInto('profileViews')
      .values({
        companyId,
        tradespersonId: candidateId,
        resource,
        documentId,
        isFromSearch: !isApplicant,
        viewDate: getToday(now),
        viewedAt: now,
      })
      .onConflict((conflict) =>
        conflict
          .columns(['companyId', 'viewDate', 'tradespersonId', 'resource', 'documentId'])
          .doUpdateSet({ viewedAt: now, isFromSearch: sql`profile_views.is_from_search or excluded.is_from_search` }),
      )
      .execute();
  });
}
