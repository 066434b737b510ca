import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from '@fach/server/ports/push-sender';

export interface FakePushSender extends PushSender {
  /** The accepted messages. A message's index is its receipt id. */
  sentMessages: PushMessage[];
  /** Counts the calls of `sendMessages`, failed ones included. */
  requestCount: number;
  /** While set, `sendMessages` rejects with it. */
  error?: Error;
  /** Maps a token to the failure that its tickets report. */
  ticketFailures: Map<string, PushFailure>;
  /** Maps a token to the failure that its receipts report. */
  receiptFailures: Map<string, PushFailure>;
}

export function createFakePushSender(): FakePushSender {
  function createTicket(message: PushMessage): PushTicket {
    const failure = sender.ticketFailures.get(message.to);
    if (failure) return failure;
    sender.sentMessages.push(message);
    return { status: 'accepted', receiptId: String(sender.sentMessages.length - 1) };
  }

  function getReceipt(receiptId: string): PushReceipt {
    const token = sender.sentMessages[Number(receiptId)]?.to ?? '';
    return sender.receiptFailures.get(token) ?? { status: 'delivered' };
  }

  const sender: FakePushSender = {
    sentMessages: [],
    requestCount: 0,
    ticketFailures: new Map(),
    receiptFailures: new Map(),
    sendMessages(messages) {
      sender.requestCount++;
      return sender.error ? Promise.reject(sender.error) : Promise.resolve(messages.map(createTicket));
    },
    fetchReceipts: (receiptIds) => Promise.resolve(new Map(receiptIds.map((id) => [id, getReceipt(id)]))),
  };
  return sender;
}
