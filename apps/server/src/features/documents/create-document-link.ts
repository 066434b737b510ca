import { buildFileName } from '@fach/domain/files/file-names';
import type { DownloadLink } from '@fach/domain/files/file-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { canViewFile } from '../files/can-view-file.ts';
import { createDownloadLink } from '../files/download-links.ts';
import { recordCandidateAccess } from '../profile-views/record-candidate-access.ts';

export async function createDocumentLink(
  context: QueryContext,
  viewer: Viewer,
  documentId: string,
): Promise<DownloadLink> {
  const isCompany = viewer.role === 'company';
  const { userId, title, fileKey, mimeType } = await context.database
    .selectFrom('documents')
    .select(['userId', 'title', 'fileKey', 'mimeType'])
    .where('id', '=', documentId)
    .where((builder) =>
      isCompany ? canViewFile('documents', viewer.id, context.clock.getNow()) : builder('userId', '=', viewer.id),
    )
    .executeTakeFirstOrThrow(() => createNotFoundError('document', documentId));
  if (isCompany) {
    await recordCandidateAccess(context, {
      companyId: viewer.id,
      candidateId: userId,
      resource: 'document',
      documentId,
    });
  }
  return createDownloadLink(context, { fileKey, mimeType, fileName: buildFileName(title, mimeType) });
}
