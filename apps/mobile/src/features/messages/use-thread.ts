import { getToday } from '@fach/domain/dates/dates';
import type { Message, MessageContent, ThreadStatus } from '@fach/domain/messages/message-schemas';
import {
  hasPastDate,
  isResolvedBy,
  listReplyOptions,
  type TemplateOption,
} from '@fach/domain/messages/message-templates';
import type { PagedQuery } from '../../api/use-api-query.ts';
import { useNow } from '../../ui/use-now.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useMessagesQuery } from './message-queries.ts';
import { type Outbox, type OutboxItem, useOutbox } from './use-outbox.ts';

export type ThreadItem =
  | OutboxItem
  | { state: 'sent'; message: Message }
  | { state: 'received'; message: Message; replyOptions: TemplateOption[] };

export interface Thread {
  query: PagedQuery<Message>;
  /** Newest first. */
  items: ThreadItem[];
  /** Newest first. */
  unreadMessageIds: string[];
  outbox: Outbox;
}

function listAvailableReplies(
  message: MessageContent,
  laterMessages: MessageContent[],
  today: string,
): TemplateOption[] {
  if (!message.template || laterMessages.some((later) => later.template && isResolvedBy(message, later))) {
    return [];
  }
  return listReplyOptions(message).filter((option) => !hasPastDate(option, today));
}

/** Keeps a thread current. `threadStatus` is undefined until the application has loaded. */
export function useThread(applicationId: string, threadStatus: ThreadStatus | undefined): Thread {
  const userId = useSession()?.user.id;
  const today = getToday(useNow());
  const isOpen = threadStatus === 'open';
  const query = useMessagesQuery(applicationId, isOpen);
  const messages = query.data ?? [];
  const outbox = useOutbox(applicationId, messages);
  const unreadMessageIds = messages
    .filter(({ senderId, readAt }) => senderId !== userId && readAt === null)
    .map(({ id }) => id);

  const storedItems = messages.map((message, index): ThreadItem => {
    if (message.senderId === userId) {
      return { state: 'sent', message };
    }
    const laterMessages = [...outbox.items.map((item) => item.message), ...messages.slice(0, index)];
    return {
      state: 'received',
      message,
      replyOptions: isOpen ? listAvailableReplies(message, laterMessages, today) : [],
    };
  });
  return { query, items: [...outbox.items, ...storedItems], unreadMessageIds, outbox };
}
