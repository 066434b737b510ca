import { addDuration } from '@fach/domain/dates/durations';
import { EXPIRY_REMINDER_DAYS } from '@fach/domain/offers/offer-expiry';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineTask, type Task } from '../../jobs/task.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { closeOfferInTransaction } from './close-offer.ts';

const BATCH_SIZE = 20;

/** Processes up to BATCH_SIZE offers, and returns their count. */
type BatchProcessor = (transaction: Database, now: Date) => Promise<number>;

/** An offer that another transaction has locked, for example to extend it, is left to the next run. */
function lockExpiringOffers(
  transaction: Database,
  maxExpiresAt: Date,
): SelectQueryBuilder<Tables, 'offers', { id: string; companyId: string }> {
  return transaction
    .selectFrom('offers')
    .select(['id', 'companyId'])
    .where('status', '=', sql.lit('open'))
    .where('expiresAt', '<=', maxExpiresAt.toISOString())
    .orderBy('expiresAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
}

async function closeExpiredOffers(transaction: Database, now: Date): Promise<number> {
  const offers = await lockExpiringOffers(transaction, now).execute();
  for (const offer of offers) {
    await closeOfferInTransaction(transaction, now, offer.id);
  }
  return offers.length;
}

async function sendExpiryReminders(transaction: Database, now: Date): Promise<number> {
  const offers = await lockExpiringOffers(transaction, addDuration(now, { days: EXPIRY_REMINDER_DAYS }))
    .where('expiresAt', '>', now.toISOString())
    .where('expiryRemindedAt', 'is', null)
    .execute();
  for (const { id: offerId, companyId } of offers) {
    await transaction.updateTable('offers').set({ expiryRemindedAt: now }).where('id', '=', offerId).execute();
    await createNotifications(transaction, now, [{ userId: companyId, data: { type: 'offer_expiring', offerId } }]);
  }
  return offers.length;
}

/** Each batch commits by itself, so a backlog after downtime holds few locks at a time. */
async function processAllBatches({ database, clock }: Dependencies, processBatch: BatchProcessor): Promise<void> {
  let offerCount;
  do {
    offerCount = await database.transaction().execute((transaction) => processBatch(transaction, clock.getNow()));
  } while (offerCount === BATCH_SIZE);
}

const closeExpiredOffersTask = defineTask({
  name: 'close_expired_offers',
  schedule: '*/5 * * * *',
  payloadSchema: z.object({}),
  run: (dependencies) => processAllBatches(dependencies, closeExpiredOffers),
});

const sendOfferExpiryRemindersTask = defineTask({
  name: 'send_offer_expiry_reminders',
  // Office hours in the three countries, so that the push does not arrive at night.
  schedule: '10 7-15 * * *',
  payloadSchema: z.object({}),
  run: (dependencies) => processAllBatches(dependencies, sendExpiryReminders),
});

export const OFFER_TASKS: Task[] = [closeExpiredOffersTask, sendOfferExpiryRemindersTask];
