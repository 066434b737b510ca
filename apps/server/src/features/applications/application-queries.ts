import type {
  ApplicationCounts,
  ApplicationQuery,
  ApplicationSummary,
} from '@fach/domain/applications/application-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { decodePageStart, type PageStart, selectPage, toPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import {
  selectApplicationRows,
  toApplicationSummary,
  toViewerParameters,
  type ViewerParameters,
} from './application-rows.ts';

type ApplicationFilters = Pick<ApplicationQuery, 'status'> & { offerId?: string };

const fetchApplicationRows = prepareQuery(
  (context, parameters: ViewerParameters & ApplicationFilters & PageStart) => {
    const { offerId, status } = parameters;
    let query = selectApplicationRows(context, parameters);
    if (offerId) query = query.where('offerId', '=', offerId);
    if (status) query = query.where('status', '=', status);
    return selectPage(query, ['applications.createdAt', 'applications.id'], parameters);
  },
  { literalNames: ['role'] },
);

export async function listApplications(
  context: QueryContext,
  viewer: Viewer,
  { offerId, status, cursor }: ApplicationQuery & ApplicationFilters,
): Promise<Page<ApplicationSummary>> {
  const parameters = toViewerParameters(viewer, context.clock.getNow());
  const rows = await fetchApplicationRows(context, { ...parameters, offerId, status, ...decodePageStart(cursor) });
  const applications = rows.map((row) => toApplicationSummary(row, parameters.today));
  return toPage(applications, (application) => [application.createdAt, application.id]);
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
