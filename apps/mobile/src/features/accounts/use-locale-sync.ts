import type { User } from '@fach/domain/accounts/account-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { useLocale } from '../../i18n/use-locale.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../sign-in/use-session.ts';

/** Tells the server the app's language, for emails and pushes. After a failure, the next launch or reconnect does. */
export function useLocaleSync(): void {
  const { api, sessionStore } = useServices();
  const appLocale = useLocale();
  const accountLocale = useSession()?.user.locale;
  const isOffline = useIsOffline();
  const { mutate: saveAccountLocale } = useMutation({
    mutationFn: (locale: Locale) => api.patch<User>('/me', { locale }),
    onSuccess: sessionStore.updateUser,
    // Mutations of one scope run in sequence, so the last choice wins.
    scope: { id: 'account-locale' },
    retry: 2,
  });

  useEffect(() => {
    if (accountLocale && accountLocale !== appLocale && !isOffline) saveAccountLocale(appLocale);
  }, [accountLocale, appLocale, isOffline, saveAccountLocale]);
}
