import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../ui/button.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useDeleteAccountMutation } from './use-delete-account-mutation.ts';

export function DeleteAccountButton({ variant = 'danger' }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const role = useSession()?.user.role;
  const requestConfirmation = useConfirmation();
  const deleteAccount = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.deletion.question'),
      message: t(`accounts.deletion.effects.${role ?? 'newAccount'}`),
      confirmLabel: t('accounts.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Button
      variant={variant}
      icon={Trash}
      label={t('accounts.deletion.title')}
      requiresConnection
      isLoading={deleteAccount.isPending}
      onPress={confirmDeletion}
    />
  );
}
