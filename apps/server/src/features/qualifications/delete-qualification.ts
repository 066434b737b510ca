import type { Database } from '../../database/database.ts';
import { indexCandidates } from '../candidates/candidate-listings.ts';

export async function deleteQualification(database: Database, userId: string, code: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('qualifications').where('userId', '=', userId).where('code', '=', code).execute();
    await indexCandidates(transaction, [userId]);
  });
}
