import type { Page } from '@fach/domain/pagination/page-schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { fetchPage } from '../../http/pagination.ts';

export type StoredReport = Selectable<Tables['reports']>;

/** For a signed-in reporter, `reporterEmail` and `locale` are the account's current ones. */
export async function findReport(database: Database, reportId: string): Promise<StoredReport | undefined> {
  const report = await database.selectFrom('reports').selectAll().where('id', '=', reportId).executeTakeFirst();
  if (!report?.reporterId) {
    return report;
  }
  const reporter = await database
    .selectFrom('users')
    .select(['email as reporterEmail', 'locale'])
    .where('id', '=', report.reporterId)
    .executeTakeFirstOrThrow();
  return { ...report, ...reporter };
}

export function listOpenReports(database: Database, cursor: string | undefined): Promise<Page<StoredReport>> {
  return fetchPage(database.selectFrom('reports').selectAll().where('actionId', 'is', null), {
    cursor,
    sortColumns: ['createdAt', 'id'],
    getSortKey: (report) => [report.createdAt, report.id],
  });
}
