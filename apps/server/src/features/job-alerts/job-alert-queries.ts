import type { JobAlert } from '@fach/domain/job-alerts/job-alert-schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createNotFoundError } from '../../http/api-error.ts';

function selectOwnJobAlerts(database: Database, userId: string): SelectQueryBuilder<Tables, 'jobAlerts', JobAlert> {
  const locality = database
    .selectFrom('localities')
    .select((builder) =>
      jsonBuildObject({
        id: builder.ref('id'),
        name: builder.ref('name'),
        region: builder.ref('region'),
      }).as('locality'),
    )
    .where('id', '=', sql.ref<number>('jobAlerts.localityId'));
  return database
    .selectFrom('jobAlerts')
    .select(['id', 'filters', 'active', 'createdAt', locality.as('locality')])
    .where('userId', '=', userId);
}

export function listJobAlerts(database: Database, userId: string): Promise<JobAlert[]> {
  return selectOwnJobAlerts(database, userId).orderBy('createdAt', 'desc').orderBy('id').execute();
}

export function getJobAlert(database: Database, userId: string, jobAlertId: string): Promise<JobAlert> {
  return selectOwnJobAlerts(database, userId)
    .where('id', '=', jobAlertId)
    .executeTakeFirstOrThrow(() => createNotFoundError('job alert', jobAlertId));
}

export async function deleteJobAlert(database: Database, userId: string, jobAlertId: string): Promise<void> {
  await database
    .deleteFrom('jobAlerts')
    .where('id', '=', jobAlertId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('job alert', jobAlertId));
}
