import type { ApplicationCounts } from '@fach/domain/applications/application-schemas';
import { applicationStatusSchema } from '@fach/domain/applications/application-status';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip, ChipBar } from '../../ui/chip.tsx';

export const applicantFilterSchema = z.enum(['all', ...applicationStatusSchema.options, 'invited']);
export type ApplicantFilter = z.infer<typeof applicantFilterSchema>;

function getCount(counts: ApplicationCounts | undefined, filter: ApplicantFilter): number | undefined {
  if (!counts || filter === 'invited') return undefined;
  return filter === 'all' ? Object.values(counts).reduce((total, count) => total + count) : counts[filter];
}

interface ApplicantFilterBarProps {
  counts: ApplicationCounts | undefined;
  selectedFilter: ApplicantFilter;
  onChange: (filter: ApplicantFilter) => void;
}

export function ApplicantFilterBar({ counts, selectedFilter, onChange }: ApplicantFilterBarProps): ReactNode {
  const { t } = useTranslation();
  // The filter with which a notification opens the screen comes second, so that it is in view.
  const [orderedFilters] = useState([...new Set(['all' as const, selectedFilter, ...applicantFilterSchema.options])]);
  const visibleFilters = orderedFilters.filter(
    (filter) => filter === 'all' || filter === selectedFilter || getCount(counts, filter) !== 0,
  );
  return (
    <ChipBar>
      {visibleFilters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={`${t(`applications.filters.${filter}`)} ${getCount(counts, filter) ?? ''}`.trim()}
          isSelected={filter === selectedFilter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipBar>
  );
}
