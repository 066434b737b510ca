import type { Application } from '@fach/domain/applications/application-schemas';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { findAttachedCv } from '../cv/cv-queries.ts';
import { selectThreadStatus } from '../messages/thread-queries.ts';
import { canContact, selectOtherPartyId } from './application-access.ts';
import {
  selectApplicationRows,
  toApplicationSummary,
  toViewerParameters,
  type ViewerParameters,
} from './application-rows.ts';

const fetchApplicationDetails = prepareQuery(
  (context, { applicationId, ...viewer }: ViewerParameters & { applicationId: string }) => {
    const { database } = context;
    const otherPartyId = selectOtherPartyId(viewer);
    const contactQuery = database
      .selectFrom('companyProfiles')
      .select((builder) =>
        jsonBuildObject({
          contactEmail: builder.ref('contactEmail'),
          contactPhone: builder.ref('contactPhone'),
        }).as('contact'),
      )
      .where('userId', '=', sql.ref<string>('applications.companyId'))
      .where(canContact(viewer.id, otherPartyId));
    const localeQuery = database.selectFrom('users').select('locale').where('id', '=', otherPartyId);

    return selectApplicationRows(context, viewer)
      .select([
        'coverNote',
        contactQuery.as('companyContact'),
        selectThreadStatus(viewer).as('threadStatus'),
        localeQuery.$asScalar().$notNull().as('otherPartyLocale'),
      ])
      .where('id', '=', applicationId);
  },
  { literalNames: ['role'] },
);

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
  const parameters = toViewerParameters(viewer, clock.getNow());
  const [details] = await fetchApplicationDetails(context, { ...parameters, applicationId });
  if (!details) {
    throw createNotFoundError('application', applicationId);
  }

  const { coverNote, companyContact, threadStatus, otherPartyLocale, ...row } = details;
  // A company whose access to the candidate has ended no longer reads what the candidate submitted.
  const hasAccessEnded = viewer.role === 'company' && row.candidate === null;
  return {
    ...toApplicationSummary(row, parameters.today),
    companyContact,
    threadStatus,
    otherPartyLocale,
    coverNote: hasAccessEnded ? null : coverNote,
    attachedCv: hasAccessEnded ? null : await findAttachedCv(database, applicationId),
    events: await listApplicationEvents(database, applicationId),
  };
}
