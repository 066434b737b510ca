import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { hashKey } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useRequestPushPermission } from '../notifications/use-request-push-permission.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useCreateJobAlertMutation, useJobAlertsQuery } from './job-alert-queries.ts';

function TradespersonAlertButton({ filters }: { filters: OfferFilters }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requestPushPermission = useRequestPushPermission();
  const createMutation = useCreateJobAlertMutation();
  const jobAlerts = useJobAlertsQuery().data ?? [];

  function confirmCreation(): void {
    showToast('success', t('jobAlerts.created'));
    requestPushPermission();
  }

  if (jobAlerts.some((jobAlert) => jobAlert.active && hashKey([jobAlert.filters]) === hashKey([filters]))) {
    return (
      <Button
        variant="link"
        icon={BellRing}
        label={t('jobAlerts.isActive')}
        onPress={() => router.navigate('/saved?section=alerts')}
      />
    );
  }
  return (
    <Button
      variant="link"
      icon={BellPlus}
      label={t('jobAlerts.create')}
      requiresConnection
      isLoading={createMutation.isPending}
      onPress={() => createMutation.mutate(filters, { onSuccess: confirmCreation })}
    />
  );
}

export function CreateJobAlertButton({ filters }: { filters: OfferFilters }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isTradesperson = useSession()?.user.role === 'tradesperson';
  return isTradesperson ? (
    <TradespersonAlertButton filters={filters} />
  ) : (
    <Button variant="link" icon={BellPlus} label={t('jobAlerts.create')} onPress={() => router.navigate('/sign-in')} />
  );
}
