import type { NotificationData } from '@fach/domain/notifications/notification-data';
import { useRouter } from 'expo-router';
import { invalidateResources } from '../../api/query-cache.ts';
import { useServices } from '../../services/services.ts';
import { getNotificationTarget } from './get-notification-target.ts';
import { useMarkReadMutation } from './notification-queries.ts';

/** Returns a function that opens a notification's screen with fresh data, and marks the notification as read. */
export function useOpenNotification(): (data: NotificationData) => void {
  const router = useRouter();
  const { queryClient } = useServices();
  const { mutate: markRead } = useMarkReadMutation();

  return (data) => {
    const { path, resourceNames } = getNotificationTarget(data);
    invalidateResources(queryClient, ...resourceNames);
    markRead({ data });
    router.navigate(path);
  };
}
