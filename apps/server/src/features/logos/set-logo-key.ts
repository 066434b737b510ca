import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { enqueueFileDeletion } from '../files/delete-unreferenced-files.ts';

/** Sets or removes the company's logo. The previous file is deleted after `transaction` commits. */
export async function setLogoKey(transaction: Database, companyId: string, logoKey: string | null): Promise<void> {
  const previousProfile = await transaction
    .selectFrom('companyProfiles')
    .select('logoKey')
    .where('userId', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('company profile', companyId));
  await transaction.updateTable('companyProfiles').set({ logoKey }).where('userId', '=', companyId).execute();
  await enqueueFileDeletion(transaction, [previousProfile.logoKey]);
}
