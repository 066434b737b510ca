import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useShareDownloadMutation } from '../files/use-share-download.ts';

const EXPORT_DOWNLOAD = { path: '/me/export', fileName: 'fach-export.zip', mimeType: 'application/zip' };

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const shareDownload = useShareDownloadMutation();
  const statusIcon = shareDownload.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} />
  ) : (
    <Icon source={Download} color="textMuted" size={20} />
  );
  return (
    <ListRow
      title={t('accounts.export.title')}
      subtitle={t('accounts.export.description')}
      trailing={statusIcon}
      disabled={shareDownload.isPending}
      requiresConnection
      onPress={() => shareDownload.mutate(EXPORT_DOWNLOAD)}
    />
  );
}
