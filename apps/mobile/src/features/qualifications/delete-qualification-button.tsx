import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { useDeleteQualificationMutation } from './qualification-queries.ts';

interface DeleteQualificationButtonProps {
  code: string;
  /** Discards the form's changes, so that leaving the screen does not ask about them. */
  onConfirm: () => void;
}

export function DeleteQualificationButton({ code, onConfirm }: DeleteQualificationButtonProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();
  const deleteMutation = useDeleteQualificationMutation(code);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('qualifications.deleteTitle'),
      message: t('qualifications.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
      await deleteMutation.mutateAsync().then(() => router.back(), showError);
    }
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('common.delete')}
      requiresConnection
      isLoading={deleteMutation.isPending}
      onPress={confirmAndDelete}
    />
  );
}
