import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../sign-in/use-session.ts';
import { usePushPermission } from './use-push-permission.ts';

/** Registers the device's token at launch, sign-in and reconnection, and when the permission or the token changes. */
export function usePushTokenSync(): void {
  const { t } = useTranslation();
  const { pushNotifications } = useDependencies();
  const { api } = useServices();
  const sessionToken = useSession()?.token;
  const permission = usePushPermission();
  const isOffline = useIsOffline();
  const { mutate: registerToken, isError } = useMutation({
    mutationFn: async () => api.post('/push-tokens', await pushNotifications.getToken(t('notifications.title'))),
  });
  const canRegister = sessionToken !== undefined && permission === 'granted' && !isOffline;

  useEffect(() => {
    if (!canRegister) return undefined;
    registerToken();
    return pushNotifications.subscribeToTokenChanges(() => registerToken());
  }, [canRegister, sessionToken, pushNotifications, registerToken]);

  // A failed registration is repeated when the app returns to the foreground.
  useEffect(() => {
    if (!canRegister || !isError) return undefined;
    return focusManager.subscribe((isFocused) => {
      if (isFocused) registerToken();
    });
  }, [canRegister, isError, registerToken]);
}
