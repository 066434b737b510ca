import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask } from '../../jobs/task.ts';
import type { PushPriority } from '../../ports/push-sender.ts';
import { sendPushBatches } from './send-push-batches.ts';

/** A named queue runs one job at a time, so all fan-outs together occupy at most this many worker slots. */
const FAN_OUT_QUEUE_COUNT = 3;

const payloadSchema = z.object({ batchIds: z.array(z.string()) });

export const PUSH_TASKS = {
  immediate: defineTask({
    name: 'send_immediate_pushes',
    priority: -10,
    payloadSchema,
    run: (dependencies, { batchIds }) => sendPushBatches(dependencies, batchIds, 'immediate'),
  }),
  bulk: defineTask({
    name: 'send_bulk_pushes',
    priority: 10,
    payloadSchema,
    run: (dependencies, { batchIds }) => sendPushBatches(dependencies, batchIds, 'bulk'),
  }),
};

export async function enqueuePushBatches(
  transaction: Database,
  batchIds: string[],
  priority: PushPriority,
): Promise<void> {
  const task = PUSH_TASKS[priority];
  if (batchIds.length === 1) {
    return enqueueJob(transaction, task, { batchIds });
  }

  // One job per queue, not per batch, so that the number of statements does not grow with the fan-out.
  const batchIdsByQueue = Map.groupBy(batchIds, (_batchId, index) => `push_fan_out_${index % FAN_OUT_QUEUE_COUNT}`);
  for (const [queueName, queueBatchIds] of batchIdsByQueue) {
    await enqueueJob(transaction, task, { batchIds: queueBatchIds }, { queueName });
  }
}
