import { useNavigation, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import type { Confirmation } from '../../ports/dialogs.ts';
import { Button } from '../button.tsx';
import { useConfirmation } from '../use-confirmation.ts';

interface FormDeleteButtonProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message'>;
  isLoading: boolean;
  onDelete: () => Promise<unknown>;
}

/** Asks for confirmation, deletes the record that a `FormScreen` edits, and closes the screen. */
export function FormDeleteButton<Input extends FieldValues, Output>({
  form,
  label,
  confirmation,
  isLoading,
  onDelete,
}: FormDeleteButtonProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const storedValues = form.formState.defaultValues as DefaultValues<Input>;
    // Marks the input as unchanged, so that closing the screen does not ask a second question.
    form.reset(form.getValues());
    try {
      await onDelete();
      // The user may have left the screen during the request.
      if (navigation.isFocused()) router.back();
    } catch (error) {
      // The record still exists, so its unsaved changes count again.
      form.reset(storedValues, { keepValues: true });
      showError(error);
    }
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={label}
      requiresConnection
      isLoading={isLoading}
      onPress={confirmAndDelete}
    />
  );
}
