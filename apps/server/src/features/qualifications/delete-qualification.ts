import type { Database } from '../../database/database.ts';
import { indexCandidate } from '../candidates/index-candidate.ts';
import { lockProfile } from '../profiles/lock-profile.ts';

export async function deleteQualification(database: Database, userId: string, code: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Locking the profile first, as saveQualification does, prevents a deadlock between the two.
    await lockProfile(transaction, userId);
    await transaction.deleteFrom('qualifications').where('userId', '=', userId).where('code', '=', code).execute();
    await indexCandidate(transaction, userId);
  });
}
