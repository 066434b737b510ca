import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/dependencies.ts';
import { useServices } from '../services/services.ts';
import { Button } from '../ui/button.tsx';
import { MessageScreen } from '../ui/message-screen.tsx';

/** Replaces a screen, or the whole app, that threw while rendering. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { errorReporter } = useDependencies();
  const { queryClient } = useServices();

  useEffect(() => {
    errorReporter.reportError(error);
  }, [errorReporter, error]);

  // If a cached response caused the error, rendering it again would repeat the error, also after a restart.
  function retryWithoutCache(): Promise<void> {
    queryClient.removeQueries({ type: 'inactive' });
    return retry();
  }

  return (
    <MessageScreen icon={CircleAlert} title={t('accounts.crash.title')} message={t('accounts.crash.message')}>
      <Button variant="accent" label={t('common.retry')} onPress={retryWithoutCache} />
    </MessageScreen>
  );
}
