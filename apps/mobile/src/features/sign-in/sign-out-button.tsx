import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';
import { Button, type ButtonVariant } from '../../ui/button.tsx';

export function SignOutButton({ variant }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const { api, sessionStore } = useServices();
  const signOut = useMutation({
    mutationFn: () => api.delete('/auth/sessions/current'),
    onSuccess: sessionStore.endSession,
    onError: useShowError(),
  });
  return (
    <Button
      variant={variant}
      icon={LogOut}
      label={t('signIn.signOut')}
      requiresConnection
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
