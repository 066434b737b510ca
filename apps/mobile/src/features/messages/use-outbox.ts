import type { Message, MessageContent } from '@fach/domain/messages/message-schemas';
import { type QueryClient, skipToken, useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../../api/api-errors.ts';
import { invalidateResources, type ResourceQueryKey } from '../../api/query-cache.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useServices } from '../../services/services.ts';
import { addCachedMessage, getThreadPath } from './message-queries.ts';

/** Every attempt sends the same `id`, so the server stores the message once. */
type UnsentMessage = MessageContent & { id: string };

export interface OutboxItem {
  state: 'sending' | 'failed';
  message: UnsentMessage;
}

export interface Outbox {
  /** Newest first. */
  items: OutboxItem[];
  sendMessage: (content: MessageContent) => void;
  retryMessage: (message: UnsentMessage) => void;
  discardMessage: (messageId: string) => void;
}

// The outbox lives in the query cache, which outlasts the screen and a restart and is cleared on sign-out.
function getOutboxKey(applicationId: string): ResourceQueryKey {
  return ['messages', 'detail', 'outbox', applicationId];
}

function removeFromOutbox(queryClient: QueryClient, applicationId: string, messageId: string): void {
  queryClient.setQueryData<UnsentMessage[]>(getOutboxKey(applicationId), (messages) =>
    messages?.filter(({ id }) => id !== messageId),
  );
}

/** Holds each message until the server confirms it, in a response or in `storedMessages`. */
export function useOutbox(applicationId: string, storedMessages: Message[]): Outbox {
  const { api, queryClient } = useServices();
  const { generateUuid } = useDependencies();
  const showError = useShowError();
  const outboxKey = getOutboxKey(applicationId);
  const { data: unsentMessages = [] } = useQuery<UnsentMessage[]>({ queryKey: outboxKey, queryFn: skipToken });
  const sendingIds = useMutationState({
    filters: { mutationKey: outboxKey, status: 'pending' },
    select: (mutation) => (mutation.state.variables as UnsentMessage).id,
  });

  const { mutate: postMessage } = useMutation({
    mutationKey: outboxKey,
    // The mutations of one scope run in sequence, so messages arrive in the order in which they were written.
    scope: { id: getThreadPath(applicationId) },
    mutationFn: (message: UnsentMessage) => api.post<Message>(getThreadPath(applicationId), message),
    onSuccess: (message) => {
      addCachedMessage(queryClient, applicationId, message);
      removeFromOutbox(queryClient, applicationId, message.id);
      invalidateResources(queryClient, 'messages');
    },
    onError: (error) => {
      showError(error);
      if (hasErrorCode(error, 'thread_closed', 'not_found')) invalidateResources(queryClient, 'applications');
    },
  });

  // After a lost response, polling can return a message that is still in the outbox.
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const confirmedId = unsentMessages.find(({ id }) => storedIds.has(id))?.id;
  useEffect(() => {
    if (confirmedId) removeFromOutbox(queryClient, applicationId, confirmedId);
  }, [queryClient, applicationId, confirmedId]);

  return {
    items: unsentMessages
      .filter(({ id }) => !storedIds.has(id))
      .map((message) => ({ state: sendingIds.includes(message.id) ? 'sending' : 'failed', message })),
    sendMessage: (content) => {
      const message = { ...content, id: generateUuid() };
      postMessage(message);
      queryClient.setQueryData<UnsentMessage[]>(outboxKey, (messages) => [message, ...(messages ?? [])]);
    },
    retryMessage: postMessage,
    discardMessage: (messageId) => removeFromOutbox(queryClient, applicationId, messageId),
  };
}
