import { setTimeout as wait } from 'node:timers/promises';
import { ANDROID_CHANNEL_ID } from '@fach/domain/notifications/notification-schemas';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import pThrottle from 'p-throttle';
import { z } from 'zod';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from '../ports/push-sender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
// Expo accepts 600 messages a second in total.
const IMMEDIATE_MESSAGES_PER_SECOND = 100;
const BULK_MESSAGES_PER_SECOND = 500;

const DISPLAY_OPTIONS = { sound: 'default', priority: 'high', channelId: ANDROID_CHANNEL_ID } as const;
const REQUEST_FAILURE: PushFailure = { status: 'retryable', errorCode: 'RequestFailed' };
const FAILURE_STATUSES: Partial<Record<string, PushFailure['status']>> = {
  DeviceNotRegistered: 'invalid_token',
  MessageRateExceeded: 'retryable',
};

/** `details` maps each Expo project to its tokens. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

type BatchSender = (messages: PushMessage[]) => Promise<PushTicket[]>;

function toPushFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'UnknownError';
  return { status: FAILURE_STATUSES[errorCode] ?? 'rejected', errorCode };
}

function toPushTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toPushFailure(ticket);
}

/** The SDK has no timeout and takes no abort signal, so a late request is abandoned to the timeout of `fetch`. */
async function withTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  const timeout = wait(timeoutMs, undefined, { ref: false }).then(() => {
    throw new Error(`the Expo push service did not respond within timeoutMs ${timeoutMs}`);
  });
  return Promise.race([request, timeout]);
}

function createThrottledSender(sendBatch: BatchSender, messagesPerSecond: number): BatchSender {
  const throttle = pThrottle({
    limit: messagesPerSecond,
    interval: 1000,
    strict: true,
    weight: (messages: PushMessage[]) => messages.length,
  });
  return throttle(sendBatch);
}

export function createExpoPushSender(accessToken: string | undefined, timeoutMs = DEFAULT_TIMEOUT_MS): PushSender {
  // The worker limits concurrency. Under the SDK's own limit, abandoned requests would block new ones.
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });

  async function sendRequest(messages: PushMessage[]): Promise<PushTicket[]> {
    const request = expo.sendPushNotificationsAsync(messages.map((message) => ({ ...message, ...DISPLAY_OPTIONS })));
    return (await withTimeout(request, timeoutMs)).map(toPushTicket);
  }

  async function sendRequestPerProject(messages: PushMessage[], tokensByProject: string[][]): Promise<PushTicket[]> {
    const ticketsByMessage = new Map<PushMessage, PushTicket | undefined>();
    for (const tokens of tokensByProject) {
      const projectMessages = messages.filter((message) => tokens.includes(message.to));
      // A rejection would make the caller resend the messages of the other projects.
      const tickets = await sendRequest(projectMessages).catch(() => []);
      projectMessages.forEach((message, index) => ticketsByMessage.set(message, tickets[index]));
    }
    return messages.map((message) => ticketsByMessage.get(message) ?? REQUEST_FAILURE);
  }

  async function sendBatch(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      return await sendRequest(messages);
    } catch (error) {
      // Any user can register a token of another Expo project, and one such token fails the whole request.
      const mixedProjectsError = mixedProjectsErrorSchema.safeParse(error).data;
      if (!mixedProjectsError) throw error;
      return sendRequestPerProject(messages, Object.values(mixedProjectsError.details));
    }
  }

  const sendersByPriority = {
    immediate: createThrottledSender(sendBatch, IMMEDIATE_MESSAGES_PER_SECOND),
    bulk: createThrottledSender(sendBatch, BULK_MESSAGES_PER_SECOND),
  };

  return {
    sendMessages: (messages, priority) => sendersByPriority[priority](messages),

    async fetchReceipts(receiptIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const expoReceipts = await withTimeout(expo.getPushNotificationReceiptsAsync(chunk), timeoutMs);
        for (const [receiptId, receipt] of Object.entries(expoReceipts)) {
          receipts.set(receiptId, receipt.status === 'ok' ? { status: 'delivered' } : toPushFailure(receipt));
        }
      }
      return receipts;
    },
  };
}
