import type { Notification, NotificationSelection, UnreadCount } from '@fach/domain/notifications/notification-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { invalidateResources } from '../../api/query-cache.ts';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useLocale } from '../../i18n/use-locale.ts';
import { useServices } from '../../services/services.ts';

export function useNotificationsQuery(): PagedQuery<Notification> {
  return usePagedQuery('notifications', '/notifications', { locale: useLocale() });
}

export function useUnreadCountQuery(): UseQueryResult<UnreadCount> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['notifications', 'detail', 'unreadCount'],
    queryFn: () => api.get<UnreadCount>('/notifications/unread-count'),
    // Opening an application or a thread marks its notifications as read on the server.
    staleTime: 0,
  });
}

export function useMarkReadMutation(): UseMutationResult<undefined, Error, NotificationSelection> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (selection) => api.post('/notifications/read', selection),
    onSuccess: () => invalidateResources(queryClient, 'notifications'),
  });
}
