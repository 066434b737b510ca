import type { Candidate } from '@fach/domain/candidates/candidate-schemas';
import type { Document } from '@fach/domain/documents/document-schemas';
import type { Qualification } from '@fach/domain/qualifications/qualification-schemas';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { findCandidateCv } from '../cv/cv-queries.ts';
import { listCandidateDocuments } from '../documents/document-queries.ts';
import { listEntries } from '../entries/entry-queries.ts';
import { recordCandidateAccess } from '../profile-views/record-candidate-access.ts';
import { listQualifications } from '../qualifications/qualification-queries.ts';
import { type CandidateViewer, createCandidateViewer, selectCandidateSummaries } from './candidate-queries.ts';

const fetchProfiles = prepareQuery(
  ({ database }, { candidateId, ...viewer }: CandidateViewer & { candidateId: string }) =>
    selectCandidateSummaries(database, viewer)
      .innerJoin('users', 'users.id', 'tradespersonProfiles.userId')
      .select(['skills', 'phone', 'languages', 'workCountries', 'users.email'])
      .where('tradespersonProfiles.userId', '=', candidateId),
);

function unlinkHiddenDocument(qualification: Qualification, visibleDocuments: Document[]): Qualification {
  const isVisible = visibleDocuments.some((document) => document.id === qualification.documentId);
  return isVisible ? qualification : { ...qualification, documentId: null };
}

/** Returns the whole profile as `companyId` may see it, and records the view. */
export async function openCandidate(context: QueryContext, companyId: string, candidateId: string): Promise<Candidate> {
  const { database, clock } = context;
  await recordCandidateAccess(context, { companyId, candidateId, resource: 'profile' });

  const [[profile], experienceEntries, educationEntries, qualifications, documents, cv] = await Promise.all([
    fetchProfiles(context, { ...createCandidateViewer(companyId, clock.getNow()), candidateId }),
    listEntries(database, 'experience', candidateId),
    listEntries(database, 'education', candidateId),
    listQualifications(database, candidateId),
    listCandidateDocuments(context, companyId, candidateId),
    findCandidateCv(context, companyId, candidateId),
  ]);
  if (!profile) {
    throw createNotFoundError('candidate', candidateId);
  }
  const { summary, ...details } = profile;
  return {
    ...summary,
    ...details,
    experienceEntries,
    educationEntries,
    qualifications: qualifications.map((qualification) => unlinkHiddenDocument(qualification, documents)),
    documents,
    cv,
  };
}
