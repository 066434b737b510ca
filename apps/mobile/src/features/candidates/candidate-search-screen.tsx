import type { CandidateFilters } from '@fach/domain/candidates/candidate-filters';
import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedQuery } from '../../api/use-api-query.ts';
import { Button } from '../../ui/button.tsx';
import { ChipBar } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { LocationFilterChip } from '../localities/location-filter-chip.tsx';
import type { SearchArea } from '../localities/search-area.ts';
import { WiderRadiusButton } from '../localities/wider-radius-button.tsx';
import { CandidateCard } from './candidate-card.tsx';
import { CandidateFilterChips } from './candidate-filter-chips.tsx';

export function CandidateSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<CandidateFilters>({});
  const [area, setArea] = useState<SearchArea>();
  const parameters = { ...filters, localityId: area?.locality.id, radiusKm: area?.radiusKm };
  const candidatesQuery = usePagedQuery<CandidateListItem>('candidates', '/candidates', parameters);

  function resetFilters(): void {
    setFilters({});
    setArea(undefined);
  }

  return (
    <TabScreen title={t('candidates.searchTitle')}>
      <View style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
        <SearchInput
          label={t('candidates.filters.city')}
          value={filters.city ?? ''}
          onChange={(city) => setFilters({ ...filters, city: city || undefined })}
        />
      </View>
      <ChipBar>
        <LocationFilterChip value={area} onChange={setArea} />
        <CandidateFilterChips filters={filters} onChange={setFilters} />
      </ChipBar>
      <PagedList
        key={JSON.stringify(parameters)}
        query={candidatesQuery}
        renderItem={(candidate) => <CandidateCard candidate={candidate} />}
        emptyState={
          <EmptyState icon={UserSearch} title={t('candidates.empty')}>
            {area && (
              <WiderRadiusButton radiusKm={area.radiusKm} onChange={(radiusKm) => setArea({ ...area, radiusKm })} />
            )}
            <Button label={t('common.resetFilters')} onPress={resetFilters} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
