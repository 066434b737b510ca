import { notificationDataSchema } from '@fach/domain/notifications/notification-data';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { invalidateResources } from '../../api/query-cache.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../sign-in/use-session.ts';
import { getNotificationTarget } from './get-notification-target.ts';
import { useOpenNotification } from './use-open-notification.ts';
import { usePushTokenSync } from './use-push-token-sync.ts';

/** Connects the device's pushes to the app. A push of a type that this build does not know opens the inbox. */
export function usePushHandling(): void {
  const { pushNotifications } = useDependencies();
  const { queryClient } = useServices();
  const router = useRouter();
  const openNotification = useOpenNotification();
  const isSignedIn = useSession() !== null;
  // The index route replaces itself with the home screen, which must lie under the screen that a tap opens.
  const isNavigationReady = usePathname() !== '/';

  const handleForegroundPush = useEffectEvent((pushData: unknown) => {
    const { data } = notificationDataSchema.safeParse(pushData);
    invalidateResources(queryClient, 'notifications', ...(data ? getNotificationTarget(data).resourceNames : []));
  });

  const handleTap = useEffectEvent((pushData: unknown) => {
    if (!isSignedIn) return;
    const { data } = notificationDataSchema.safeParse(pushData);
    if (data) {
      openNotification(data);
    } else {
      router.navigate('/notifications');
    }
  });

  usePushTokenSync();

  useEffect(() => pushNotifications.subscribeToForegroundPushes(handleForegroundPush), [pushNotifications]);

  useEffect(
    () => (isNavigationReady ? pushNotifications.subscribeToTaps(handleTap) : undefined),
    [isNavigationReady, pushNotifications],
  );

  useEffect(() => {
    if (!isSignedIn) void pushNotifications.dismissPushes();
  }, [isSignedIn, pushNotifications]);
}
