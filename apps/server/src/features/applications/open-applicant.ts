import type { Candidate } from '@fach/domain/candidates/candidate-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { openCandidate } from '../candidates/open-candidate.ts';

/** Opens the sender of an application to `companyId`, with the access rule and the daily limit of any candidate. */
export async function openApplicant(
  context: QueryContext,
  companyId: string,
  applicationId: string,
): Promise<Candidate> {
  const application = await context.database
    .selectFrom('applications')
    .select('tradespersonId')
    .where('id', '=', applicationId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  if (!application?.tradespersonId) {
    throw createNotFoundError('applicant of application', applicationId);
  }
  return openCandidate(context, companyId, application.tradespersonId);
}
