import type {
  Application,
  ApplicationCounts,
  ApplicationQuery,
  ApplicationSummary,
} from '@fach/domain/applications/application-schemas';
import { getToday } from '@fach/domain/dates/dates';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type Credentials, matchRequirements } from '@fach/domain/qualifications/requirement-match';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { selectCandidateSummaries } from '../candidates/candidate-queries.ts';
import { findAttachedCv } from '../cv/cv-queries.ts';
import { selectThreadStatus, selectUnreadMessageCount } from '../messages/thread-queries.ts';
import { selectCredentials } from '../qualifications/qualification-queries.ts';
import { canContact, isApplicationParty, selectOtherPartyId } from './application-access.ts';
import { selectOfferReference } from './select-offer-reference.ts';

/** A summary with the inputs of its `requirementMatch`, so that a page of matches needs no further query. */
interface ApplicationRow extends Omit<ApplicationSummary, 'requirementMatch'> {
  requirements: Pick<Selectable<Tables['offers']>, 'trade' | 'requiredQualifications' | 'requiredLanguages'> | null;
  credentials: Credentials | null;
}

function selectApplicationRows(
  context: QueryContext,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'applications', ApplicationRow> {
  const { database } = context;
  const tradespersonId = sql.ref<string>('applications.tradespersonId');
  const offerId = sql.ref<string>('applications.offerId');
  const applicantName = database
    .selectFrom('tradespersonProfiles')
    .select('displayName')
    .where('userId', '=', tradespersonId);
  const query = database
    .selectFrom('applications')
    .select(['id', 'offerId', 'tradespersonId', 'status', 'rejectionReason', 'createdAt', 'updatedAt', 'openedAt'])
    .select([
      selectOfferReference(context, offerId).as('offer'),
      applicantName.as('applicantName'),
      selectUnreadMessageCount(viewer).as('unreadMessageCount'),
    ])
    .where(isApplicationParty(viewer));

  if (viewer.role !== 'company') {
    return query.select([
      sql.lit(null).as('note'),
      sql.lit(null).as('candidate'),
      sql.lit(null).as('requirements'),
      sql.lit(null).as('credentials'),
    ]);
  }
  const requirements = database
    .selectFrom('offers')
    .select(['trade', 'requiredQualifications', 'requiredLanguages'])
    .where('id', '=', offerId);
  return query.select([
    'companyNote as note',
    jsonObjectFrom(selectCandidateSummaries(context, viewer.id).where('userId', '=', tradespersonId)).as('candidate'),
    jsonObjectFrom(requirements).as('requirements'),
    selectCredentials(tradespersonId).as('credentials'),
  ]);
}

function toApplicationSummary(
  { requirements, credentials, ...row }: ApplicationRow,
  today: string,
): ApplicationSummary {
  const hasMatch = row.candidate && requirements && credentials;
  return { ...row, requirementMatch: hasMatch ? matchRequirements(requirements, credentials, today) : null };
}

export async function listApplications(
  context: QueryContext,
  viewer: Viewer,
  { offerId, status, cursor }: ApplicationQuery & { offerId?: string },
): Promise<Page<ApplicationSummary>> {
  let query = selectApplicationRows(context, viewer);
  if (offerId) query = query.where('offerId', '=', offerId);
  if (status) query = query.where('status', '=', status);

  const page = await fetchPage(query, {
    cursor,
    sortColumns: ['applications.createdAt', 'applications.id'],
    getSortKey: (application) => [application.createdAt, application.id],
  });
  const today = getToday(context.clock.getNow());
  return { ...page, items: page.items.map((row) => toApplicationSummary(row, today)) };
}

function listApplicationEvents(database: Database, applicationId: string): Promise<Application['events']> {
  return database
    .selectFrom('applicationEvents')
    .select(['fromStatus', 'toStatus', 'createdAt'])
    .where('applicationId', '=', applicationId)
    .orderBy('id')
    .execute();
}

export async function getApplication(
  context: QueryContext,
  viewer: Viewer,
  applicationId: string,
): Promise<Application> {
  const { database, clock } = context;
  const otherPartyId = selectOtherPartyId(viewer);
  const contactQuery = database
    .selectFrom('companyProfiles')
    .select(['contactEmail', 'contactPhone'])
    .where('userId', '=', sql.ref<string>('applications.companyId'))
    .where(canContact(viewer.id, otherPartyId));
  const localeQuery = database.selectFrom('users').select('locale').where('id', '=', otherPartyId);

  const { coverNote, companyContact, threadStatus, otherPartyLocale, ...row } = await selectApplicationRows(
    context,
    viewer,
  )
    .select([
      'coverNote',
      jsonObjectFrom(contactQuery).as('companyContact'),
      selectThreadStatus(viewer).as('threadStatus'),
      localeQuery.$asScalar().$notNull().as('otherPartyLocale'),
    ])
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('application', applicationId));

  // A company whose access to the candidate has ended no longer reads what the candidate submitted.
  const hasAccessEnded = viewer.role === 'company' && row.candidate === null;
  return {
    ...toApplicationSummary(row, getToday(clock.getNow())),
    companyContact,
    threadStatus,
    otherPartyLocale,
    coverNote: hasAccessEnded ? null : coverNote,
    attachedCv: hasAccessEnded ? null : await findAttachedCv(database, applicationId),
    events: await listApplicationEvents(database, applicationId),
  };
}

export async function countApplicationsByStatus(database: Database, offerId: string): Promise<ApplicationCounts> {
  const rows = await database
    .selectFrom('applications')
    .select(['status', sql<number>`count(*)::integer`.as('applicationCount')])
    .where('offerId', '=', offerId)
    .groupBy('status')
    .execute();

  const counts = { submitted: 0, shortlisted: 0, accepted: 0, rejected: 0, withdrawn: 0 };
  for (const { status, applicationCount } of rows) {
    counts[status] = applicationCount;
  }
  return counts;
}

export async function saveCompanyNote(
  database: Database,
  companyId: string,
  applicationId: string,
  text: string | null,
): Promise<void> {
  await database
    .updateTable('applications')
    .set({ companyNote: text })
    .where('id', '=', applicationId)
    .where('companyId', '=', companyId)
    .execute();
}
