import { useRouter } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row.tsx';
import { useVerificationQuery } from './verification-queries.ts';

export function VerificationRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useVerificationQuery().data?.status;
  return (
    <ListRow
      icon={BadgeCheck}
      iconColor={status === 'verified' ? 'success' : 'info'}
      title={t('verifications.title')}
      subtitle={status && t(`verifications.statuses.${status}`)}
      onPress={() => router.push('/company/verification')}
    />
  );
}
