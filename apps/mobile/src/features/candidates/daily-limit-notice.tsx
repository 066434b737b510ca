import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/get-error-message.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';

export function DailyLimitNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon={Hourglass} title={t('candidates.dailyLimit.title')} message={getErrorMessage(error, t)} />
      <Notice message={t('candidates.dailyLimit.explanation')} />
    </>
  );
}
