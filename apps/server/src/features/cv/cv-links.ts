import { buildCvFileName } from '@fach/domain/files/file-names';
import type { DownloadLink } from '@fach/domain/files/file-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { isApplicationParty } from '../applications/application-access.ts';
import { canViewCandidate } from '../candidates/can-view-candidate.ts';
import { canViewFile } from '../files/can-view-file.ts';
import { createDownloadLink } from '../files/download-links.ts';
import { recordCandidateAccess } from '../profile-views/record-candidate-access.ts';

interface VisibleCv {
  userId: string;
  displayName: string | null;
  fileKey: string;
}

async function issueLink(
  context: QueryContext,
  viewer: Viewer,
  { userId, displayName, fileKey }: VisibleCv,
): Promise<DownloadLink> {
  if (viewer.id !== userId) {
    await recordCandidateAccess(context, { companyId: viewer.id, candidateId: userId, resource: 'cv' });
  }
  return createDownloadLink(context, { fileKey, mimeType: 'application/pdf', fileName: buildCvFileName(displayName) });
}

export async function createCvLink(
  context: QueryContext,
  viewer: Viewer,
  tradespersonId: string,
): Promise<DownloadLink> {
  const cv = await context.database
    .selectFrom('cvFiles')
    .innerJoin('tradespersonProfiles', 'tradespersonProfiles.userId', 'cvFiles.userId')
    .select(['cvFiles.userId', 'displayName', 'fileKey'])
    .where('cvFiles.userId', '=', tradespersonId)
    .$if(viewer.role === 'company', (query) => query.where(canViewFile('cvFiles', viewer.id, context.clock.getNow())))
    .executeTakeFirstOrThrow(() => createNotFoundError('CV of user', tradespersonId));
  return issueLink(context, viewer, cv);
}

export async function createAttachedCvLink(
  context: QueryContext,
  viewer: Viewer,
  applicationId: string,
): Promise<DownloadLink> {
  const cv = await context.database
    .selectFrom('attachedCvs')
    .innerJoin('applications', 'applications.id', 'attachedCvs.applicationId')
    .innerJoin('tradespersonProfiles', 'tradespersonProfiles.userId', 'applications.tradespersonId')
    .select(['userId', 'displayName', 'fileKey'])
    .where('applications.id', '=', applicationId)
    .where(isApplicationParty(viewer))
    .$if(viewer.role === 'company', (query) => query.where(canViewCandidate(viewer.id, context.clock.getNow())))
    .executeTakeFirstOrThrow(() => createNotFoundError('CV of application', applicationId));
  return issueLink(context, viewer, cv);
}
