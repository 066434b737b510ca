import { subtractDuration } from '@fach/domain/dates/durations';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { PROFILE_VIEW_RETENTION, type ProfileView } from '@fach/domain/profile-views/profile-view-schemas';
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectCompanySummary } from '../companies/company-queries.ts';

export function listProfileViews(
  context: QueryContext,
  tradespersonId: string,
  cursor: string | undefined,
): Promise<Page<ProfileView>> {
  const retentionStart = subtractDuration(context.clock.getNow(), PROFILE_VIEW_RETENTION);
  const query = context.database
    .selectFrom('profileViews')
    .select(['id', 'resource', 'documentId', 'viewedAt'])
    .select([
      selectCompanySummary(context, sql.ref('profileViews.companyId')).as('company'),
      sql<string | null>`(select title from documents where id = profile_views.document_id)`.as('documentTitle'),
    ])
    .where('tradespersonId', '=', tradespersonId)
    .where('viewedAt', '>=', retentionStart.toISOString());

  return fetchPage(query, {
    cursor,
    sortColumns: ['profileViews.viewedAt', 'profileViews.id'],
    getSortKey: (view) => [view.viewedAt, view.id],
  });
}

/** The number of different companies that viewed anything of `tradespersonId` in the 7 days before `now`. */
export function selectWeeklyViewerCount(tradespersonId: string, now: Date): RawBuilder<number> {
  return sql`(
    select count(distinct company_id)::integer from profile_views
    where tradesperson_id = ${tradespersonId} and viewed_at >= ${subtractDuration(now, { days: 7 })}
  )`;
}
