import type { JobAlert } from '@fach/domain/job-alerts/job-alert-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import { getTradeLabel } from '@fach/domain/trades/trades';
import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { useLocale } from '../../i18n/use-locale.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { formatSearchArea } from '../localities/search-area.ts';
import { describeOtherFilters, describePayFilter } from '../offer-search/describe-filters.ts';
import { getSearchArea } from '../offer-search/offer-search.ts';
import { saveOfferSearch } from '../offer-search/stored-offer-search.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useDeleteJobAlertMutation, useSetJobAlertActiveMutation } from './job-alert-queries.ts';

function describeJobAlert(jobAlert: JobAlert, t: TFunction, locale: Locale): { title: string; details: string } {
  const { filters } = jobAlert;
  const area = getSearchArea(jobAlert);
  const titleParts = [
    filters.searchText && t('jobAlerts.quotedText', { text: filters.searchText }),
    ...(filters.trade ?? []).map((trade) => getTradeLabel(trade, locale)),
  ];
  const detailParts = [
    area && formatSearchArea(area),
    ...describeOtherFilters(filters, t, locale).map((filter) => filter.label),
    describePayFilter(filters, t, locale),
  ];
  return {
    title: titleParts.filter(Boolean).join(', ') || t('jobAlerts.allTrades'),
    details: detailParts.filter(Boolean).join(' · '),
  };
}

export function JobAlertCard({ jobAlert }: { jobAlert: JobAlert }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { storage } = useDependencies();
  const userId = useSession()?.user.id;
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const activeMutation = useSetJobAlertActiveMutation(jobAlert.id);
  const deleteMutation = useDeleteJobAlertMutation();
  const { title, details } = describeJobAlert(jobAlert, t, useLocale());

  async function showOffers(): Promise<void> {
    await saveOfferSearch(storage, userId, jobAlert);
    router.navigate('/jobs');
  }

  async function deleteJobAlert(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('jobAlerts.deleteTitle'),
      message: t('jobAlerts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(jobAlert.id);
  }

  return (
    <Card>
      <SwitchRow
        label={title}
        description={details}
        value={activeMutation.isPending ? activeMutation.variables : jobAlert.active}
        disabled={isOffline || activeMutation.isPending}
        onChange={(active) => activeMutation.mutate(active)}
      />
      <Row justify="space-between" style={{ marginVertical: -8, marginRight: -8 }}>
        <Button variant="link" icon={Search} label={t('offerSearch.showOffers')} onPress={showOffers} />
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('jobAlerts.delete', { name: title })}
          requiresConnection
          disabled={deleteMutation.isPending}
          onPress={deleteJobAlert}
        />
      </Row>
    </Card>
  );
}
