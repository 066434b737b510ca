import type { Message } from '@fach/domain/messages/message-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type InfiniteData, type QueryClient, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { invalidateResources } from '../../api/query-cache.ts';
import { type PagedQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { useServices } from '../../services/services.ts';

// Polling also serves a user who has denied push notifications, and keeps the API stateless.
const POLL_INTERVAL_MS = 4000;

export function getThreadPath(applicationId: string): string {
  return `/applications/${applicationId}/messages`;
}

/** The messages are newest first. */
export function useMessagesQuery(applicationId: string, isPolling: boolean): PagedQuery<Message> {
  const options = { staleTime: 0, refetchInterval: isPolling && POLL_INTERVAL_MS } as const;
  return usePagedQuery('messages', getThreadPath(applicationId), {}, options);
}

export function addCachedMessage(queryClient: QueryClient, applicationId: string, message: Message): void {
  function updatePage(page: Page<Message>, pageIndex: number): Page<Message> {
    const otherMessages = page.items.filter(({ id }) => id !== message.id);
    return { ...page, items: pageIndex === 0 ? [message, ...otherMessages] : otherMessages };
  }
  queryClient.setQueriesData<InfiniteData<Page<Message>>>(
    { queryKey: ['messages', 'list', getThreadPath(applicationId)] },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Marks the thread as read up to `lastMessageId` while the screen is focused. */
export function useReadMarker(applicationId: string, lastMessageId: string | undefined): void {
  const { api, queryClient } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    mutationFn: (marker: { lastMessageId: string }) => api.post(`${getThreadPath(applicationId)}/read`, marker),
    onSuccess: () => invalidateResources(queryClient, 'applications', 'notifications'),
  });

  useEffect(() => {
    if (lastMessageId && isFocused && !isOffline) markRead({ lastMessageId });
  }, [lastMessageId, isFocused, isOffline, markRead]);
}
