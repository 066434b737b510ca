import type { DocumentUpdate } from '@fach/domain/documents/document-schemas';
import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { lockProfile } from '../profiles/lock-profile.ts';

export async function updateDocument(
  database: Database,
  userId: string,
  documentId: string,
  update: DocumentUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) {
    return;
  }

  await database.transaction().execute(async (transaction) => {
    // A concurrent CV upload either commits first, or sees this change.
    await lockProfile(transaction, userId);
    const storedDocument = await transaction
      .selectFrom('documents')
      .select(['requiresApplication', 'uploadedAt'])
      .where('id', '=', documentId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(() => createNotFoundError('document', documentId));
    await transaction.updateTable('documents').set(update).where('id', '=', documentId).execute();

    if (update.requiresApplication && !storedDocument.requiresApplication) {
      // The title cannot be removed from a stored PDF, so a CV that may list it is restricted too.
      await transaction
        .updateTable('cvFiles')
        .set({ requiresApplication: true })
        .where('userId', '=', userId)
        .where('generatedAt', '>=', storedDocument.uploadedAt)
        .execute();
    }
  });
}
