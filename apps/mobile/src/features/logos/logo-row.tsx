import type { CompanySummary } from '@fach/domain/companies/company-schemas';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { getFileSizeError } from '../files/get-file-size-error.ts';
import { usePickFileMutation } from '../files/use-pick-file-mutation.ts';
import { useSetLogoMutation } from './use-set-logo-mutation.ts';

export function LogoRow({ company }: { company: Pick<CompanySummary, 'logoUrl'> }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const setLogo = useSetLogoMutation();
  const pickFile = usePickFileMutation((file) => {
    const sizeError = getFileSizeError(file, t);
    if (sizeError) {
      showToast('error', sizeError);
    } else {
      setLogo.mutate(file.uri);
    }
  });
  const isBusy = pickFile.isPending || setLogo.isPending;
  // The remove button takes the place of the row's default chevron.
  const idleTrailing = company.logoUrl ? false : undefined;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.logo.removeTitle'),
      message: t('documents.logo.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) setLogo.mutate(null);
  }

  return (
    <Row gap={0} style={company.logoUrl !== null && { marginRight: -12 }}>
      <Column isFlexible>
        <ListRow
          icon={ImageIcon}
          title={t(company.logoUrl ? 'documents.logo.change' : 'documents.logo.add')}
          subtitle={t('documents.logo.hint')}
          trailing={isBusy ? <ActivityIndicator /> : idleTrailing}
          requiresConnection
          disabled={isBusy}
          onPress={() => pickFile.mutate('library')}
        />
      </Column>
      {company.logoUrl && (
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('documents.logo.remove')}
          requiresConnection
          disabled={isBusy}
          onPress={confirmRemoval}
        />
      )}
    </Row>
  );
}
