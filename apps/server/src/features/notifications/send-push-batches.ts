import type { Dependencies } from '../../dependencies.ts';
import type { PushMessage, PushPriority, PushTicket } from '../../ports/push-sender.ts';
import { handlePushFailures } from './handle-push-failures.ts';
import { listPushMessages } from './list-push-messages.ts';

/** A failed request gives each of its messages a retryable ticket. */
async function sendMessages(
  { pushSender, logger }: Dependencies,
  messages: PushMessage[],
  priority: PushPriority,
): Promise<PushTicket[]> {
  try {
    return messages.length > 0 ? await pushSender.sendMessages(messages, priority) : [];
  } catch (error) {
    logger.warn({ err: error, messageCount: messages.length }, 'push request failed');
    return messages.map(() => ({ status: 'retryable', errorCode: 'RequestFailed' }));
  }
}

/** Sends a batch, and then deletes it or reduces it to the deliveries that need a retry. */
async function sendPushBatch(
  dependencies: Dependencies,
  batchId: string,
  priority: PushPriority,
): Promise<{ needsRetry: boolean }> {
  const { database, clock } = dependencies;
  const batch = await database.selectFrom('pushBatches').selectAll().where('id', '=', batchId).executeTakeFirst();
  if (!batch) {
    return { needsRetry: false };
  }

  const pushes = await listPushMessages(database, batch.deliveries);
  const messages = pushes.map((push) => push.message);
  const tickets = await sendMessages(dependencies, messages, priority);
  const attemptCount = batch.attemptCount + 1;
  const attempts = pushes.map(({ delivery }, index) => ({ delivery, attemptCount, result: tickets[index] }));

  const deliveries = (await handlePushFailures(dependencies, attempts)).map((attempt) => attempt.delivery);
  if (deliveries.length > 0) {
    await database.updateTable('pushBatches').set({ deliveries, attemptCount }).where('id', '=', batchId).execute();
  } else {
    await database.deleteFrom('pushBatches').where('id', '=', batchId).execute();
  }

  const createdAt = clock.getNow();
  const ticketRows = attempts.flatMap(({ result, ...attempt }) =>
    result?.status === 'accepted' ? [{ ...attempt, receiptId: result.receiptId, createdAt }] : [],
  );
  if (ticketRows.length > 0) {
    await database.insertInto('pushTickets').values(ticketRows).execute();
  }
  return { needsRetry: deliveries.length > 0 };
}

/** Throws if a batch needs a retry, so that the job runs again after the queue's back-off. */
export async function sendPushBatches(
  dependencies: Dependencies,
  batchIds: string[],
  priority: PushPriority,
): Promise<void> {
  const failedBatchIds = [];
  for (const batchId of batchIds) {
    const { needsRetry } = await sendPushBatch(dependencies, batchId, priority);
    if (needsRetry) failedBatchIds.push(batchId);
  }
  if (failedBatchIds.length > 0) {
    throw new Error(`push batches ${failedBatchIds.join(', ')} need a retry`);
  }
}
