import { removeFileExtension } from '@fach/domain/files/file-names';
import { MAX_FILE_MEBIBYTES } from '@fach/domain/files/file-schemas';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies.ts';
import type { PickedFile } from '../../ports/file-picker.ts';
import { Field } from '../../ui/forms/field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { FileThumbnail } from '../files/file-thumbnail.tsx';
import { getFileSizeError } from '../files/get-file-size-error.ts';
import { usePickFileMutation } from '../files/use-pick-file-mutation.ts';
import type { NewDocument } from './new-document-schema.ts';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

function SelectedFileRow({ file, onRemove }: { file: NewDocument['file']; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const name = file.name ?? t('documents.photo');
  return (
    <Row gap={12}>
      <FileThumbnail image={file.mimeType?.startsWith('image/') ? { uri: file.uri } : undefined} />
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
      </Column>
      <IconButton icon={X} color="textMuted" label={t('common.removeItem', { name })} onPress={onRemove} />
    </Row>
  );
}

export function DocumentFileField({ form }: { form: UseFormReturn<NewDocument> }): ReactNode {
  const { t } = useTranslation();
  const { filePicker, generateUuid } = useDependencies();
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const file = field.value as NewDocument['file'] | null | undefined;

  function selectFile(pickedFile: PickedFile): void {
    const message = getFileSizeError(pickedFile, t);
    if (message) {
      form.setError('file', { message });
      return;
    }
    form.clearErrors('file');
    field.onChange({ ...pickedFile, documentId: generateUuid() });
    if (pickedFile.name && form.getValues('title') === '') {
      form.setValue('title', removeFileExtension(pickedFile.name), { shouldValidate: true });
    }
  }

  const pickFile = usePickFileMutation(selectFile);
  const restorePhoto = useEffectEvent((photo: PickedFile | null) => {
    if (photo) selectFile(photo);
  });
  useEffect(() => {
    void filePicker.takePendingPhoto().then((photo) => restorePhoto(photo));
  }, [filePicker]);

  return (
    <Field
      label={t('documents.file')}
      hint={t('documents.fileHint', { megabytes: MAX_FILE_MEBIBYTES })}
      errorMessage={fieldState.error?.message}
    >
      <ListCard>
        {file ? (
          <SelectedFileRow file={file} onRemove={() => field.onChange(null)} />
        ) : (
          SOURCES.map(({ source, icon }) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`documents.sources.${source}`)}
              disabled={pickFile.isPending}
              onPress={() => pickFile.mutate(source)}
            />
          ))
        )}
      </ListCard>
    </Field>
  );
}
