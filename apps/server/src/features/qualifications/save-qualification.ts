import { MAX_QUALIFICATION_COUNT, type Qualification } from '@fach/domain/qualifications/qualification-schemas';
import type { Database } from '../../database/database.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { indexCandidate } from '../candidates/index-candidate.ts';
import { lockProfile } from '../profiles/lock-profile.ts';
import { listQualifications } from './qualification-queries.ts';

/** Adds the qualification, or replaces the one with its code. */
export async function saveQualification(
  database: Database,
  userId: string,
  qualification: Qualification,
): Promise<Qualification> {
  const { documentId } = qualification;

  await database.transaction().execute(async (transaction) => {
    // The row lock serializes the user's requests, so each one counts the committed qualifications.
    await lockProfile(transaction, userId);
    if (documentId !== null) {
      await transaction
        .selectFrom('documents')
        .select('id')
        .where('id', '=', documentId)
        .where('userId', '=', userId)
        .forKeyShare()
        .executeTakeFirstOrThrow(() => createNotFoundError('document', documentId));
    }

    await transaction
      .insertInto('qualifications')
      .values({ userId, ...qualification })
      .onConflict((conflict) => conflict.columns(['userId', 'code']).doUpdateSet(qualification))
      .execute();
    if ((await listQualifications(transaction, userId)).length > MAX_QUALIFICATION_COUNT) {
      throw new ApiError('limit_reached', `user ${userId} has MAX_QUALIFICATION_COUNT ${MAX_QUALIFICATION_COUNT}`, {
        limit: MAX_QUALIFICATION_COUNT,
      });
    }
    await indexCandidate(transaction, userId);
  });
  return qualification;
}
