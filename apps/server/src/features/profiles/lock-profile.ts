import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';

/** Serializes changes to a tradesperson's data, including the account's deletion, until `transaction` ends. */
export async function lockProfile(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('tradespersonProfiles')
    .select('userId')
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('tradesperson profile', userId));
}
