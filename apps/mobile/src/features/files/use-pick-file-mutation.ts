import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import type { FileSource, PickedFile } from '../../ports/file-picker.ts';
import { showToast } from '../../ui/toast.tsx';

/** Compression produces JPEG, which would turn the transparent parts of a PNG black. */
function isPhoto({ mimeType }: PickedFile): boolean {
  return mimeType !== null && mimeType.startsWith('image/') && mimeType !== 'image/png';
}

/** Opens a picker, compresses a photo, and calls `onPick` unless the user cancels. */
export function usePickFileMutation(onPick: (file: PickedFile) => void): UseMutationResult<void, Error, FileSource> {
  const { t } = useTranslation();
  const { filePicker, compressPhoto } = useDependencies();
  const showError = useShowError();
  return useMutation({
    mutationFn: async (source) => {
      const result = await filePicker.pickFile(source);
      if (result === 'permission_denied') {
        showToast('error', t('documents.cameraDenied'));
      } else if (result !== 'cancelled') {
        // If a photo cannot be compressed, the server decides whether the original is usable.
        onPick(isPhoto(result) ? await compressPhoto(result).catch(() => result) : result);
      }
    },
    onError: (error) => showError(error),
  });
}
