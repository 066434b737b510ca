import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { getToday } from '@fach/domain/dates/dates';
import { type Credentials, matchRequirements } from '@fach/domain/qualifications/requirement-match';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Tables } from '../../database/tables.ts';
import type { SqlContext } from '../../dependencies.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { selectCandidateSummaries } from '../candidates/candidate-queries.ts';
import { selectUnreadMessageCount } from '../messages/thread-queries.ts';
import { selectCredentials } from '../qualifications/qualification-queries.ts';
import { isApplicationParty } from './application-access.ts';
import { selectOfferReference } from './select-offer-reference.ts';

/** The viewer and the time, as the flat parameters that `prepareQuery` takes. The SQL differs by `role`. */
export interface ViewerParameters extends Viewer {
  now: Date;
  today: string;
}

export function toViewerParameters({ id, role }: Viewer, now: Date): ViewerParameters {
  return { id, role, now, today: getToday(now) };
}

/** A summary with the inputs of its `requirementMatch`, so that a page of matches needs no further query. */
interface ApplicationRow extends Omit<ApplicationSummary, 'requirementMatch'> {
  requirements: Pick<Selectable<Tables['offers']>, 'trade' | 'requiredQualifications' | 'requiredLanguages'> | null;
  credentials: Credentials | null;
}

export function selectApplicationRows(
  context: SqlContext,
  viewer: ViewerParameters,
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
  const candidates = selectCandidateSummaries(database, { ...viewer, companyId: viewer.id });
  const requirements = database
    .selectFrom('offers')
    .select((builder) =>
      jsonBuildObject({
        trade: builder.ref('trade'),
        requiredQualifications: builder.ref('requiredQualifications'),
        requiredLanguages: builder.ref('requiredLanguages'),
      }).as('requirements'),
    )
    .where('id', '=', offerId);
  return query.select([
    'companyNote as note',
    candidates.where('userId', '=', tradespersonId).as('candidate'),
    requirements.as('requirements'),
    selectCredentials(tradespersonId).as('credentials'),
  ]);
}

export function toApplicationSummary(
  { requirements, credentials, ...row }: ApplicationRow,
  today: string,
): ApplicationSummary {
  const hasMatch = row.candidate && requirements && credentials;
  return { ...row, requirementMatch: hasMatch ? matchRequirements(requirements, credentials, today) : null };
}
