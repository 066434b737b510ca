import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../ports/dependencies.ts';
import type { PushPermission } from '../../ports/push-notifications.ts';

export const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

/** Reads the permission again whenever the app returns to the foreground, for example from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushNotifications } = useDependencies();
  return useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: pushNotifications.getPermission,
    staleTime: 0,
    networkMode: 'always',
  }).data;
}
