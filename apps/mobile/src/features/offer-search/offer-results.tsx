import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import { hashKey } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/use-api-query.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { CreateJobAlertButton } from '../job-alerts/create-job-alert-button.tsx';
import { WiderRadiusButton } from '../localities/wider-radius-button.tsx';
import { OfferCard } from '../offers/offer-card.tsx';
import { EMPTY_SEARCH, type OfferSearchProps, updateFilters } from './offer-search.ts';

export function OfferResults({ search, onChange }: OfferSearchProps): ReactNode {
  const { t } = useTranslation();
  // `search` holds the text as typed, and a trailing space must not start a new request.
  const { filters } = updateFilters(search, { searchText: search.filters.searchText?.trim() });
  const offersQuery = usePagedQuery<OfferSummary>('offers', '/offers', filters);

  return (
    <PagedList
      // New filters start at the top of the list.
      key={hashKey([filters])}
      query={offersQuery}
      header={
        <Row style={{ marginTop: -8, marginBottom: -12 }}>
          <CreateJobAlertButton filters={filters} />
        </Row>
      }
      renderItem={(offer) => <OfferCard offer={offer} />}
      emptyState={
        <EmptyState icon={SearchX} title={t('offerSearch.empty')}>
          <WiderRadiusButton
            radiusKm={filters.radiusKm}
            onChange={(radiusKm) => onChange(updateFilters(search, { radiusKm }))}
          />
          <Button label={t('common.resetFilters')} onPress={() => onChange(EMPTY_SEARCH)} />
        </EmptyState>
      }
    />
  );
}
