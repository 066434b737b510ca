import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { CV_PATH, useCvQuery, useDeleteCvMutation } from './cv-queries.ts';
import { CvRow } from './cv-row.tsx';

function DeleteCvButton(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deleteCv = useDeleteCvMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cv.deleteTitle'),
      message: t('cv.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCv.mutate();
  }

  return (
    <IconButton
      icon={Trash}
      color="textMuted"
      label={t('cv.delete')}
      requiresConnection
      disabled={deleteCv.isPending}
      onPress={confirmDeletion}
    />
  );
}

export function OwnCvControls(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const file = useCvQuery().data?.file;
  return (
    <>
      {file && <CvRow resourcePath={CV_PATH} title={t('cv.yourCv')} cv={file} action={<DeleteCvButton />} />}
      {file?.isOutdated && <Notice tone="warning" message={t('cv.outdated')} />}
      <Button variant="accent" icon={FileText} label={t('cv.generate')} onPress={() => router.navigate('/cv')} />
    </>
  );
}
