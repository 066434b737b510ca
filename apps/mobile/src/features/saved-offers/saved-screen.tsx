import { useLocalSearchParams, useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipBar } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { JobAlertList } from '../job-alerts/job-alert-list.tsx';
import { OfferCard } from '../offers/offer-card.tsx';
import { useSavedOffersQuery } from './saved-offer-queries.ts';

const sectionSchema = z.enum(['offers', 'alerts']);

function SavedOfferList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <PagedList
      query={useSavedOffersQuery()}
      renderItem={(offer) => <OfferCard offer={offer} />}
      emptyState={
        <EmptyState icon={Bookmark} title={t('savedOffers.empty.title')} message={t('savedOffers.empty.message')}>
          <Button variant="accent" label={t('savedOffers.empty.action')} onPress={() => router.navigate('/jobs')} />
        </EmptyState>
      }
    />
  );
}

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const selectedSection = sectionSchema.catch('offers').parse(useLocalSearchParams().section);
  return (
    <TabScreen title={t('common.tabs.saved')}>
      <ChipBar>
        {sectionSchema.options.map((section) => (
          <Chip
            key={section}
            role="radio"
            label={t(`savedOffers.sections.${section}`)}
            isSelected={section === selectedSection}
            onPress={() => router.setParams({ section })}
          />
        ))}
      </ChipBar>
      {selectedSection === 'offers' ? <SavedOfferList /> : <JobAlertList />}
    </TabScreen>
  );
}
