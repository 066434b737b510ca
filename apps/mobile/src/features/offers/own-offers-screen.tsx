import { offerStatusSchema } from '@fach/domain/offers/offer-schemas';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipBar } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { useCompanyProfileQuery } from '../companies/company-queries.ts';
import { NotificationBell } from '../notifications/notification-bell.tsx';
import { useOwnOffersQuery } from './offer-queries.ts';
import { OwnOfferCard } from './own-offer-card.tsx';

export function OwnOffersScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const selectedStatus = offerStatusSchema.catch('open').parse(useLocalSearchParams().status);
  const offersQuery = useOwnOffersQuery(selectedStatus);
  // The new-offer form takes its initial values from the profile, and opens at once if that is cached.
  useCompanyProfileQuery();

  return (
    <TabScreen
      title={t('common.tabs.offers')}
      actions={<NotificationBell />}
      footer={
        <Button
          variant="accent"
          icon={Plus}
          label={t('offers.new')}
          requiresConnection
          onPress={() => router.navigate('/offers/new')}
        />
      }
    >
      <ChipBar>
        {offerStatusSchema.options.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`offers.groups.${status}`)}
            isSelected={status === selectedStatus}
            onPress={() => router.setParams({ status })}
          />
        ))}
      </ChipBar>
      <PagedList
        key={selectedStatus}
        query={offersQuery}
        renderItem={(offer) => <OwnOfferCard offer={offer} />}
        emptyState={
          <EmptyState
            icon={Briefcase}
            title={t(`offers.empty.${selectedStatus}.title`)}
            message={t(`offers.empty.${selectedStatus}.message`)}
          />
        }
      />
    </TabScreen>
  );
}
