import type { InvitationStatus } from '@fach/domain/invitations/invitation-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<InvitationStatus, Tone> = {
  pending: 'info',
  applied: 'success',
  declined: 'danger',
  expired: 'neutral',
};

export function InvitationBadge({ status }: { status: InvitationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`invitations.statuses.${status}`)} />;
}
