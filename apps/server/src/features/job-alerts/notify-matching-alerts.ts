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

/** Lists the alerts that match the offer, if it is open, and that have not matched it before. */
async function listNewMatches(transaction: Database, offerId: string): Promise<AlertMatch[]> {
  const offer = await transaction
    .selectFrom('offers')
    .innerJoin('offerListings', 'offerListings.id', 'offers.id')
    .leftJoin('localities', 'localities.id', 'offers.localityId')
    .select(['companyId', 'trade', 'offers.region', 'maxHourlyPay', 'searchVector'])
    // The listed locality nearest to a village can be in another region than the village.
    .select(['localities.region as localityRegion', 'localities.latitude', 'localities.longitude'])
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
    )
    select job_alerts.id as job_alert_id, user_id
    from job_alerts left join localities as origin on origin.id = job_alerts.locality_id, destination
    where active
      and trades && array[${offer.trade}, ${WILDCARD}]
      and regions && array[${offer.region}, ${offer.localityRegion}, ${WILDCARD}]
      and ${offer.searchVector}::tsvector @@ search_query
      and (min_hourly_pay is null or ${offer.maxHourlyPay} >= min_hourly_pay)
      and (radius_km is null or ${DISTANCE_KM} <= radius_km)
      and not ${isBlocked(offer.companyId, userId)}
      and not ${isSuspended(userId)}
      and job_alerts.id not in (select unnest(job_alert_ids) from job_alert_matches where offer_id = ${offerId})
  `.execute(transaction);
  return rows;
}

async function recordMatches(transaction: Database, offerId: string, matches: AlertMatch[]): Promise<void> {
  await transaction
    .insertInto('jobAlertMatches')
    .values({ offerId, jobAlertIds: matches.map((match) => match.jobAlertId) })
    .onConflict((conflict) =>
      conflict
        .column('offerId')
        .doUpdateSet({ jobAlertIds: sql`job_alert_matches.job_alert_ids || excluded.job_alert_ids` }),
    )
    .execute();
}

/** The matches and their notifications are committed together, so a repeated job notifies nobody twice. */
export async function notifyMatchingAlerts({ database, clock }: Dependencies, offerId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The lock serializes the jobs of `offerId`, so each one sees the matches that the previous one committed.
    await acquireLock(transaction, `job_alert_matches:${offerId}`);
    const matches = await listNewMatches(transaction, offerId);
    if (matches.length === 0) {
      return;
    }
    await recordMatches(transaction, offerId, matches);
    await createNotifications(
      transaction,
      clock.getNow(),
      matches.map(({ userId, jobAlertId }) => ({ userId, data: { type: 'job_alert', offerId, jobAlertId } })),
    );
  });
}
