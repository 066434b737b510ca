import type { Application, ApplicationQuery, ApplicationSummary } from '@fach/domain/applications/application-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { selectCandidateSummaries } from '../candidates/candidate-queries.ts';
import { selectCompanySummary } from '../companies/company-queries.ts';

/** Whether `viewer` sent or received the application. The enclosing query must select from `applications`. */
export function isApplicationParty(viewer: Viewer): RawBuilder<boolean> {
  const partyColumn = viewer.role === 'company' ? 'applications.companyId' : 'applications.tradespersonId';
  return sql`${sql.ref(partyColumn)} = ${viewer.id}`;
}

function selectApplicationSummaries(
  context: QueryContext,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'applications', ApplicationSummary> {
  const { database } = context;
  const tradespersonId = sql.ref<string>('applications.tradespersonId');
  const offer = database
    .selectFrom('offers')
    .select(['id', 'title', 'city', 'status', selectCompanySummary(context, sql.ref('offers.companyId')).as('company')])
    .where('id', '=', sql.ref<string>('applications.offerId'));
  const applicantName = database
    .selectFrom('tradespersonProfiles')
    .select('displayName')
    .where('userId', '=', tradespersonId);
  const candidate: RawBuilder<ApplicationSummary['candidate']> =
    viewer.role === 'company'
      ? jsonObjectFrom(selectCandidateSummaries(context, viewer.id).where('userId', '=', tradespersonId))
      : sql.lit(null);

  return database
    .selectFrom('applications')
    .select(['id', 'offerId', 'tradespersonId', 'status', 'createdAt', 'updatedAt'])
    .select([
      jsonObjectFrom(offer).$notNull().as('offer'),
      applicantName.as('applicantName'),
      candidate.as('candidate'),
    ])
    .where(isApplicationParty(viewer));
}

export function listApplications(
  context: QueryContext,
  viewer: Viewer,
  { offerId, status, cursor }: ApplicationQuery & { offerId?: string },
): Promise<Page<ApplicationSummary>> {
  let query = selectApplicationSummaries(context, viewer);
  if (offerId) query = query.where('offerId', '=', offerId);
  if (status) query = query.where('status', '=', status);

  return fetchPage(query, {
    cursor,
    sortColumns: ['applications.createdAt', 'applications.id'],
    getSortKey: (application) => [application.createdAt, application.id],
  });
}

export async function getApplication(
  context: QueryContext,
  viewer: Viewer,
  applicationId: string,
): Promise<Application> {
  const companyContact = context.database
    .selectFrom('companyProfiles')
    .select(['contactEmail', 'contactPhone'])
    .where('userId', '=', sql.ref<string>('applications.companyId'));
  const application = await selectApplicationSummaries(context, viewer)
    .select(['coverNote', jsonObjectFrom(companyContact).as('companyContact')])
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('application', applicationId));
  const events = await context.database
    .selectFrom('applicationEvents')
    .select(['fromStatus', 'toStatus', 'createdAt'])
    .where('applicationId', '=', applicationId)
    .orderBy('id')
    .execute();

  // A company whose access to the candidate has ended keeps only the name and the timeline.
  const hasAccessEnded = viewer.role === 'company' && application.candidate === null;
  return { ...application, coverNote: hasAccessEnded ? null : application.coverNote, events };
}
