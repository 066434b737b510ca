import type { Dependencies } from '../../dependencies.ts';
import type { PushReceipt, PushTicket } from '../../ports/push-sender.ts';
import type { PushDelivery } from './notification-tables.ts';

const MAX_RETRY_COUNT = 3;

interface PushAttempt {
  delivery: PushDelivery;
  /** Includes this attempt. */
  attemptCount: number;
  result: PushTicket | PushReceipt | undefined;
}

/** Deletes the invalid tokens, reports the messages that are dropped, and returns the attempts to retry. */
export async function handlePushFailures(
  { database, errorReporter }: Dependencies,
  attempts: PushAttempt[],
): Promise<PushAttempt[]> {
  const invalidTokenIds = [];
  const retryableAttempts = [];
  const droppedErrorCodes = [];
  for (const attempt of attempts) {
    const { result } = attempt;
    if (result?.status === 'invalid_token') {
      invalidTokenIds.push(attempt.delivery.pushTokenId);
    } else if (result?.status === 'retryable' && attempt.attemptCount <= MAX_RETRY_COUNT) {
      retryableAttempts.push(attempt);
    } else if (result?.status === 'retryable' || result?.status === 'rejected') {
      droppedErrorCodes.push(result.errorCode);
    }
  }

  if (invalidTokenIds.length > 0) {
    await database.deleteFrom('pushTokens').where('id', 'in', invalidTokenIds).execute();
  }
  if (droppedErrorCodes.length > 0) {
    const errorCodes = [...new Set(droppedErrorCodes)].join(', ');
    errorReporter.reportError(new Error(`dropped ${droppedErrorCodes.length} push messages: ${errorCodes}`), {});
  }
  return retryableAttempts;
}
