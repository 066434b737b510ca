export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** `bulk` messages are throttled separately, so they never delay an `immediate` one. */
export type PushPriority = 'immediate' | 'bulk';

export interface PushFailure {
  status: 'invalid_token' | 'retryable' | 'rejected';
  /** Never contains the token. */
  errorCode: string;
}

/** `accepted` means queued. The receipt later tells whether the message was delivered. */
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Sends up to MAX_PUSH_BATCH_SIZE messages and returns their tickets by index. Rejects if the request fails. */
  sendMessages: (messages: PushMessage[], priority: PushPriority) => Promise<PushTicket[]>;
  /** The result omits the receipts that are not available yet. */
  fetchReceipts: (receiptIds: string[]) => Promise<Map<string, PushReceipt>>;
}
