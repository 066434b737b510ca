import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { type OfferSummary, offerTypeSchema } from '@fach/domain/offers/offer-schemas';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedQuery } from '../../api/use-api-query.ts';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipBar } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { OfferCard } from '../offers/offer-card.tsx';
import { useRegionOptions } from '../regions/use-region-options.ts';
import { useTradeOptions } from '../trades/use-trade-options.ts';

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const tradeOptions = useTradeOptions();
  const regionOptions = useRegionOptions();
  const [filters, setFilters] = useState<OfferFilters>({});
  const offersQuery = usePagedQuery<OfferSummary>('offers', '/offers', filters);

  function updateFilters(update: OfferFilters): void {
    setFilters({ ...filters, ...update });
  }

  return (
    <TabScreen title={t('common.tabs.jobs')}>
      <View style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
        <SearchInput
          label={t('common.city')}
          value={filters.city ?? ''}
          onChange={(city) => updateFilters({ city: city || undefined })}
        />
      </View>
      <ChipBar>
        <FilterChip
          label={t('common.trade')}
          options={tradeOptions}
          value={filters.trade?.[0]}
          onChange={(trade) => updateFilters({ trade: trade ? [trade] : undefined })}
        />
        <FilterChip
          label={t('common.region')}
          options={regionOptions}
          value={filters.region}
          onChange={(region) => updateFilters({ region })}
        />
        {offerTypeSchema.options.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`offers.types.${type}`)}
            isSelected={filters.type === type}
            onPress={() => updateFilters({ type: filters.type === type ? undefined : type })}
          />
        ))}
      </ChipBar>
      <PagedList
        key={JSON.stringify(filters)}
        query={offersQuery}
        renderItem={(offer) => <OfferCard offer={offer} />}
        emptyState={
          <EmptyState icon={SearchX} title={t('offerSearch.empty')}>
            <Button label={t('common.resetFilters')} onPress={() => setFilters({})} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
