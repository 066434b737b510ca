import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies.ts';
import { useServices } from '../../services/services.ts';
import { PUSH_PERMISSION_QUERY_KEY } from './use-push-permission.ts';

/** Returns a function that shows the system prompt. The system ignores it once the user has decided. */
export function useRequestPushPermission(): () => void {
  const { t } = useTranslation();
  const { pushNotifications } = useDependencies();
  const { queryClient } = useServices();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushNotifications.requestPermission(t('notifications.title')),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_QUERY_KEY }),
  });
  return () => requestPermission();
}
