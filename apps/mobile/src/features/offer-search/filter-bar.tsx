import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip, ChipBar } from '../../ui/chip.tsx';
import { RemovableChip } from '../../ui/filter-chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { LocationFilterChip } from '../localities/location-filter-chip.tsx';
import { NearMeChip } from '../localities/near-me-chip.tsx';
import type { SearchArea } from '../localities/search-area.ts';
import { TradeFilterChips } from '../trades/trade-filter-chips.tsx';
import { describeOtherFilters, describePayFilter } from './describe-filters.ts';
import { FilterSheet } from './filter-sheet.tsx';
import { FiltersButton } from './filters-button.tsx';
import { getSearchArea, type OfferSearchProps, updateFilters, updateSearchArea } from './offer-search.ts';

export function FilterBar({ search, onChange }: OfferSearchProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters } = search;
  const searchArea = getSearchArea(search);
  const payLabel = describePayFilter(filters, t, locale);
  const otherFilters = describeOtherFilters(filters, t, locale);

  function changeFilters(update: OfferFilters): void {
    onChange(updateFilters(search, update));
  }

  function changeSearchArea(area: SearchArea | undefined): void {
    onChange(updateSearchArea(search, area));
  }

  return (
    <>
      <Row style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
        <Column isFlexible>
          <SearchInput
            label={t('offerSearch.searchText')}
            value={filters.searchText ?? ''}
            onChange={(searchText) => changeFilters({ searchText })}
          />
        </Column>
        <FiltersButton
          activeCount={otherFilters.length + (payLabel === '' ? 0 : 1)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ChipBar>
        {!searchArea && <NearMeChip onChange={changeSearchArea} />}
        <LocationFilterChip value={searchArea} onChange={changeSearchArea} />
        <TradeFilterChips trades={filters.trade ?? []} onChange={(trade) => changeFilters({ trade })} />
        {payLabel === '' ? (
          <Chip label={t('offerSearch.pay')} trailingIcon={ChevronDown} onPress={() => setIsSheetOpen(true)} />
        ) : (
          <RemovableChip
            label={payLabel}
            onRemove={() => changeFilters({ minHourlyPay: undefined, currency: undefined, payBasis: undefined })}
          />
        )}
        {otherFilters.map(({ name, label }) => (
          <RemovableChip key={name} label={label} onRemove={() => changeFilters({ [name]: undefined })} />
        ))}
      </ChipBar>
      {isSheetOpen && <FilterSheet filters={filters} onChange={changeFilters} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
