import type { EntryKind, Period } from '@fach/domain/entries/entry-schemas';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { FormDeleteButton } from '../../ui/forms/form-delete-button.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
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
  const entryId = useIdParameter();
  const saveEntry = useSaveEntryMutation(kind, { isNew });
  const deleteEntry = useDeleteEntryMutation(kind);

  return (
    <FormScreen
      title={t(`entries.${kind}.title`)}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={(input) => saveEntry.mutateAsync({ ...input, id: entryId })}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {!isNew && (
        <FormDeleteButton
          form={form}
          label={t('common.delete')}
          confirmation={{ title: t('entries.deleteTitle'), message: t('entries.deleteMessage') }}
          isLoading={deleteEntry.isPending}
          onDelete={() => deleteEntry.mutateAsync(entryId)}
        />
      )}
    </FormScreen>
  );
}
