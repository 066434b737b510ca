import type { CandidateFilters } from '@fach/domain/candidates/candidate-filters';
import { availabilitySchema } from '@fach/domain/profiles/availability';
import { COUNTRIES, getCountryLabel } from '@fach/domain/regions/regions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import type { PickerOption } from '../../ui/picker-sheet.tsx';
import { useLanguageOptions } from '../qualifications/use-language-options.ts';
import { useQualificationOptions } from '../qualifications/use-qualification-options.ts';
import { useRegionOptions } from '../regions/use-region-options.ts';
import { useTradeOptions } from '../trades/use-trade-options.ts';

interface FilterDefinition {
  name: Exclude<keyof CandidateFilters, 'city' | 'localityId' | 'radiusKm'>;
  options: PickerOption[];
}

interface CandidateFilterChipsProps {
  filters: CandidateFilters;
  onChange: (filters: CandidateFilters) => void;
}

export function CandidateFilterChips({ filters, onChange }: CandidateFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const availabilityOptions = availabilitySchema.options.map((value) => ({
    value,
    label: t(`candidates.availability.${value}`),
  }));
  const countryOptions = COUNTRIES.map((value) => ({ value, label: getCountryLabel(value, locale) }));
  const definitions: FilterDefinition[] = [
    { name: 'trade', options: useTradeOptions() },
    { name: 'availability', options: availabilityOptions },
    { name: 'qualification', options: useQualificationOptions(filters.trade ? [filters.trade] : []) },
    { name: 'language', options: useLanguageOptions() },
    { name: 'workCountry', options: countryOptions },
    { name: 'region', options: useRegionOptions() },
  ];

  return definitions.map(({ name, options }) => (
    <FilterChip
      key={name}
      label={t(`candidates.filters.${name}`)}
      options={options}
      value={filters[name]}
      onChange={(value) => onChange({ ...filters, [name]: value })}
    />
  ));
}
