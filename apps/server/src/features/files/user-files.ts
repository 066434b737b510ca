import { buildFileName } from '@fach/domain/files/file-names';
import type { Database } from '../../database/database.ts';
import { enqueueFileDeletion } from './delete-unreferenced-files.ts';

interface UserFile {
  fileKey: string;
  /** Relative, and unique among the user's files. */
  archivePath: string;
}

/** Lists the files that `userId` uploaded, without the thumbnails derived from them. */
export async function listUserFiles(database: Database, userId: string): Promise<UserFile[]> {
  const documents = await database
    .selectFrom('documents')
    .select(['id', 'title', 'mimeType', 'fileKey'])
    .where('userId', '=', userId)
    .execute();
  const cvFiles = await database.selectFrom('cvFiles').select('fileKey').where('userId', '=', userId).execute();
  const attachedCvs = await database
    .selectFrom('attachedCvs')
    .innerJoin('applications', 'applications.id', 'attachedCvs.applicationId')
    .select(['applicationId', 'fileKey'])
    .where('tradespersonId', '=', userId)
    .execute();
  const companies = await database
    .selectFrom('companyProfiles')
    .select('logoKey')
    .where('userId', '=', userId)
    .execute();

  return [
    ...documents.map(({ id, title, mimeType, fileKey }) => ({
      fileKey,
      archivePath: `documents/${id}/${buildFileName(title, mimeType)}`,
    })),
    ...cvFiles.map(({ fileKey }) => ({ fileKey, archivePath: 'cv.pdf' })),
    ...attachedCvs.map(({ applicationId, fileKey }) => ({
      fileKey,
      archivePath: `applications/${applicationId}/cv.pdf`,
    })),
    ...companies.flatMap(({ logoKey }) => (logoKey ? [{ fileKey: logoKey, archivePath: 'logo.webp' }] : [])),
  ];
}

/** Deletes the documents, CVs and logo of `userId`. The stored files are deleted after `transaction` commits. */
export async function deleteUserFiles(transaction: Database, userId: string): Promise<void> {
  const files = await listUserFiles(transaction, userId);
  const applicationIds = transaction.selectFrom('applications').select('id').where('tradespersonId', '=', userId);

  const documents = await transaction
    .deleteFrom('documents')
    .where('userId', '=', userId)
    .returning('thumbnailKey')
    .execute();
  await transaction.deleteFrom('cvFiles').where('userId', '=', userId).execute();
  await transaction.deleteFrom('attachedCvs').where('applicationId', 'in', applicationIds).execute();
  await transaction.updateTable('companyProfiles').set({ logoKey: null }).where('userId', '=', userId).execute();

  await enqueueFileDeletion(transaction, [
    ...files.map((file) => file.fileKey),
    ...documents.map((document) => document.thumbnailKey),
  ]);
}
