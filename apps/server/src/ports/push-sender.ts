export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  sendMessages: (messages: PushMessage[]) => Promise<void>;
}
