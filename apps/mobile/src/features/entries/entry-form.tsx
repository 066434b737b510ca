import type { EntryKind, Period } from '@fach/domain/entries/entry-schemas';
import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Button } from '../../ui/button.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { useDeleteEntryMutation, useSaveEntryMutation } from './entry-queries.ts';

interface EntryFormProps<Input extends FieldValues, Output extends Period> {
  kind: EntryKind;
  isNew: boolean;
  form: UseFormReturn<Input, unknown, Output>;
  children: ReactNode;
}

/** Saves or deletes the entry with the route's id. */
export function EntryForm<Input extends FieldValues, Output extends Period>({
  kind,
  isNew,
  form,
  children,
}: EntryFormProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const entryId = useIdParameter();
  const showError = useShowError();
  const requestConfirmation = useConfirmation();
  const saveEntry = useSaveEntryMutation(kind, { isNew });
  const deleteEntry = useDeleteEntryMutation(kind);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entries.deleteTitle'),
      message: t('entries.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Marks the input as unchanged, so that leaving the screen does not ask a second question.
      form.reset(form.getValues());
      deleteEntry.mutate(entryId, { onSuccess: () => router.back(), onError: showError });
    }
  }

  return (
    <FormScreen
      title={t(`entries.${kind}.title`)}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={(input) => saveEntry.mutateAsync({ ...input, id: entryId })}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {!isNew && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          requiresConnection
          isLoading={deleteEntry.isPending}
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
