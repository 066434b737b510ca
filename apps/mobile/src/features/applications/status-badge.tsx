import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  submitted: 'info',
  shortlisted: 'warning',
  accepted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`applications.statuses.${status}`)} />;
}
