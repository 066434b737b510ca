import { type Application, noteInputSchema } from '@fach/domain/applications/application-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { useSaveNoteMutation } from './application-mutations.ts';
import { useApplicationQuery } from './application-queries.ts';

function NoteForm({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const saveNote = useSaveNoteMutation(application.id);
  const form = useSchemaForm(noteInputSchema, { text: application.note ?? '' });
  return (
    <FormScreen
      title={application.applicantName ?? t('common.deletedAccount')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={saveNote.mutateAsync}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('applications.note')}
        hint={t('applications.noteHint')}
        autoFocus
        multiline
      />
    </FormScreen>
  );
}

export function NoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { query } = useApplicationQuery(useIdParameter());
  return (
    <FormLoader title={t('applications.note')} query={query}>
      {(application) => <NoteForm application={application} />}
    </FormLoader>
  );
}
