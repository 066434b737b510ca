import type { NotificationSettings } from '@fach/domain/notifications/notification-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';

const SETTINGS_PATH = '/me/notification-settings';
const SETTINGS_QUERY_KEY = ['account', 'detail', 'notificationSettings'] as const;

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  const { api } = useServices();
  return useApiQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => api.get<NotificationSettings>(SETTINGS_PATH) });
}

export function useSaveNotificationSettingsMutation(): UseMutationResult<
  NotificationSettings,
  Error,
  NotificationSettings
> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: (settings) => api.patch<NotificationSettings>(SETTINGS_PATH, settings),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
    onError: (error) => showError(error),
    // Mutations of one scope run in sequence, so the last choice wins.
    scope: { id: 'notification-settings' },
  });
}
