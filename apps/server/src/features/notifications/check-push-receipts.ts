import { subtractDuration } from '@fach/domain/dates/durations';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { handlePushFailures } from './handle-push-failures.ts';
import { enqueuePushBatches } from './push-tasks.ts';

const RECEIPT_DELAY = { minutes: 15 };
const RECEIPT_LIFETIME = { hours: 24 };
const TICKET_PAGE_SIZE = 1000;

/** A ticket whose receipt is not available yet stays for the next run. */
async function resolveTickets(dependencies: Dependencies, tickets: Selectable<Tables['pushTickets']>[]): Promise<void> {
  const receipts = await dependencies.pushSender.fetchReceipts(tickets.map((ticket) => ticket.receiptId));
  const resolvedTicketIds = tickets.filter((ticket) => receipts.has(ticket.receiptId)).map((ticket) => ticket.id);
  if (resolvedTicketIds.length === 0) {
    return;
  }

  const attempts = tickets.map((ticket) => ({ ...ticket, result: receipts.get(ticket.receiptId) }));
  const retryableAttempts = await handlePushFailures(dependencies, attempts);
  await dependencies.database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('pushTickets').where('id', 'in', resolvedTicketIds).execute();
    if (retryableAttempts.length > 0) {
      const batches = await transaction
        .insertInto('pushBatches')
        .values(retryableAttempts.map(({ delivery, attemptCount }) => ({ deliveries: [delivery], attemptCount })))
        .returning('id')
        .execute();
      const batchIds = batches.map((batch) => batch.id);
      await enqueuePushBatches(transaction, batchIds, 'bulk');
    }
  });
}

export async function checkPushReceipts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  await database
    .deleteFrom('pushTickets')
    .where('createdAt', '<=', subtractDuration(now, RECEIPT_LIFETIME).toISOString())
    .execute();

  let lastTicketId: string | undefined = '0';
  while (lastTicketId !== undefined) {
    const tickets: Selectable<Tables['pushTickets']>[] = await database
      .selectFrom('pushTickets')
      .selectAll()
      .where('id', '>', lastTicketId)
      .where('createdAt', '<=', subtractDuration(now, RECEIPT_DELAY).toISOString())
      .orderBy('id')
      .limit(TICKET_PAGE_SIZE)
      .execute();
    await resolveTickets(dependencies, tickets);
    lastTicketId = tickets.at(-1)?.id;
  }
}
