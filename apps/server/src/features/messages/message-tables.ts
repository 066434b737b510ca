import type { Timestamp } from '../../database/column-types.ts';

export interface MessageTables {
  /** A message has either `text`, or `template` and `parameters`. */
  messages: {
    id: string;
    applicationId: string;
    senderId: string;
    text: string | null;
    template: string | null;
    parameters: object | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
}
