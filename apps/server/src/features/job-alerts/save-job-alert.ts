import { randomUUID } from 'node:crypto';
import {
  type JobAlert,
  type JobAlertUpdate,
  MAX_JOB_ALERT_COUNT,
  type NewJobAlert,
} from '@fach/domain/job-alerts/job-alert-schemas';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildFilterColumns } from './build-filter-columns.ts';
import { getJobAlert } from './job-alert-queries.ts';

/** The lock keeps parallel requests within the limit and free of duplicates. */
function lockJobAlerts(transaction: Database, userId: string): Promise<void> {
  return acquireLock(transaction, `job_alerts:${userId}`);
}

/** If the user has an alert with this `id`, returns it. If one has equal filters, sets its `active` and returns it. */
export async function createJobAlert(
  { database, clock }: Dependencies,
  userId: string,
  { id = randomUUID(), filters, active }: NewJobAlert,
): Promise<JobAlert> {
  const columns = await buildFilterColumns(database, filters);

  return database.transaction().execute(async (transaction) => {
    await lockJobAlerts(transaction, userId);
    const ownAlerts = await transaction
      .selectFrom('jobAlerts')
      .select(['id', 'filtersHash'])
      .where('userId', '=', userId)
      .execute();
    if (ownAlerts.some((alert) => alert.id === id)) {
      return getJobAlert(transaction, userId, id);
    }

    const equalAlert = ownAlerts.find((alert) => alert.filtersHash === columns.filtersHash);
    if (equalAlert) {
      await transaction.updateTable('jobAlerts').set({ active }).where('id', '=', equalAlert.id).execute();
      return getJobAlert(transaction, userId, equalAlert.id);
    }

    if (ownAlerts.length >= MAX_JOB_ALERT_COUNT) {
      throw new ApiError('limit_reached', `user ${userId} already has ${MAX_JOB_ALERT_COUNT} job alerts`, {
        limit: MAX_JOB_ALERT_COUNT,
      });
    }
    await transaction
      .insertInto('jobAlerts')
      .values({ ...columns, id, userId, active, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    return getJobAlert(transaction, userId, id);
  });
}

/** If `update.filters` equal those of another alert of the user, this alert replaces that one. */
export async function updateJobAlert(
  database: Database,
  userId: string,
  jobAlertId: string,
  update: JobAlertUpdate,
): Promise<JobAlert> {
  const columns = update.filters && (await buildFilterColumns(database, update.filters));

  return database.transaction().execute(async (transaction) => {
    await lockJobAlerts(transaction, userId);
    const alert = await getJobAlert(transaction, userId, jobAlertId);
    if (columns) {
      await transaction
        .deleteFrom('jobAlerts')
        .where('userId', '=', userId)
        .where('filtersHash', '=', columns.filtersHash)
        .where('id', '!=', jobAlertId)
        .execute();
    }
    await transaction
      .updateTable('jobAlerts')
      .set({ ...columns, active: update.active ?? alert.active })
      .where('id', '=', jobAlertId)
      .execute();
    return getJobAlert(transaction, userId, jobAlertId);
  });
}
