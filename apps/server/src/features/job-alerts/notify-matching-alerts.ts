import { sql } from 'kysely';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isSuspended } from '../accounts/is-suspended.ts';
import { isBlocked } from '../blocks/is-blocked.ts';
import { DISTANCE_KM } from '../localities/locality-distance.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { canViewOffer } from '../offers/can-view-offer.ts';
import { WILDCARD } from './build-filter-columns.ts';

interface AlertMatch {
  jobAlertId: string;
  userId: string;
}

/** Records and returns the alerts that match the offer, if it is open, and that have not matched it before. */
async function recordNewMatches(transaction: Database, offerId: string): Promise<AlertMatch[]> {
  const offer = await transaction
    .selectFrom('offers')
    .leftJoin('localities', 'localities.id', 'offers.localityId')
    .select(['companyId', 'trade', 'offers.region', 'maxHourlyPay', sql<string>`search_vector`.as('searchVector')])
    // The listed locality nearest to a village can be in another region than the village.
    .select(['localities.region as localityRegion', 'latitude', 'longitude'])
    .where('offers.id', '=', offerId)
    .where('status', '=', 'open')
    .where(canViewOffer(undefined))
    .executeTakeFirst();
  if (!offer) {
    return [];
  }

  const userId = sql.ref<string>('jobAlerts.userId');
  const { rows } = await sql<AlertMatch>`
    with destination as (
      select ${offer.latitude}::double precision as latitude, ${offer.longitude}::double precision as longitude
    ), matching_alerts as (
      select job_alerts.id as job_alert_id
      from job_alerts left join localities as origin on origin.id = job_alerts.locality_id, destination
      where active
        and trades && array[${offer.trade}, ${WILDCARD}]
        and regions && array[${offer.region}, ${offer.localityRegion}, ${WILDCARD}]
        and (search_query is null or ${offer.searchVector}::tsvector @@ search_query)
        and (min_hourly_pay is null or ${offer.maxHourlyPay} >= min_hourly_pay)
        and (radius_km is null or ${DISTANCE_KM} <= radius_km)
        and not ${isBlocked(offer.companyId, userId)}
        and not ${isSuspended(userId)}
    ), new_matches as (
      insert into job_alert_matches (offer_id, job_alert_id)
      select ${offerId}, job_alert_id from matching_alerts
      on conflict do nothing
      returning job_alert_id
    )
    select job_alert_id, (select user_id from job_alerts where id = job_alert_id) as user_id from new_matches
  `.execute(transaction);
  return rows;
}

/** The matches and their notifications are committed together, so a repeated job notifies nobody twice. */
export async function notifyMatchingAlerts({ database, clock }: Dependencies, offerId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Two jobs for one offer could otherwise insert the same matches in different orders, and deadlock.
    await acquireLock(transaction, `job_alert_matches:${offerId}`);
    const matches = await recordNewMatches(transaction, offerId);
    await createNotifications(
      transaction,
      clock.getNow(),
      matches.map(({ userId, jobAlertId }) => ({ userId, data: { type: 'job_alert', offerId, jobAlertId } })),
    );
  });
}
