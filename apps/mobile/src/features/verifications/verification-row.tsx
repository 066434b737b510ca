import type { Verification } from '@fach/domain/verifications/verification-schemas';
import { useRouter } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row.tsx';

/** `status` is undefined while it is loading. */
export function VerificationRow({ status }: { status: Verification['status'] | undefined }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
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
