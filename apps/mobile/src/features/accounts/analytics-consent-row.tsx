import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useUpdateUserMutation, useUserQuery } from './account-queries.ts';

export function AnalyticsConsentRow(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const userQuery = useUserQuery();
  const updateUser = useUpdateUserMutation();
  const displayedUser = updateUser.isPending ? updateUser.variables : userQuery.data;
  return (
    <SwitchRow
      label={t('accounts.analytics.title')}
      description={t('accounts.analytics.description')}
      value={displayedUser?.analyticsConsent ?? false}
      disabled={isOffline}
      onChange={(analyticsConsent) => updateUser.mutate({ analyticsConsent })}
    />
  );
}
