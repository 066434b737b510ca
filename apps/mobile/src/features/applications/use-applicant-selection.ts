import { type ApplicationSummary, MAX_BULK_APPLICATION_COUNT } from '@fach/domain/applications/application-schemas';
import { isPendingStatus } from '@fach/domain/applications/application-status';
import { useState } from 'react';

interface ApplicantSelection {
  /** `null` outside the selection mode. */
  selectedIds: string[] | null;
  isAvailable: boolean;
  startSelection: () => void;
  endSelection: () => void;
  selectAll: () => void;
  canToggle: (applicationId: string) => boolean;
  toggleApplication: (applicationId: string) => void;
}

/** Selects up to MAX_BULK_APPLICATION_COUNT of the loaded `applications` that wait for a decision. */
export function useApplicantSelection(applications: ApplicationSummary[] = []): ApplicantSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const pendingIds = applications.filter(({ status }) => isPendingStatus(status)).map(({ id }) => id);
  const currentIds = selectedIds ?? [];
  const isFull = currentIds.length >= MAX_BULK_APPLICATION_COUNT;

  return {
    selectedIds,
    isAvailable: pendingIds.length > 0,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    selectAll: () => setSelectedIds(pendingIds.slice(0, MAX_BULK_APPLICATION_COUNT)),
    canToggle: (id) => currentIds.includes(id) || (pendingIds.includes(id) && !isFull),
    toggleApplication: (id) =>
      setSelectedIds(currentIds.includes(id) ? currentIds.filter((otherId) => otherId !== id) : [...currentIds, id]),
  };
}
