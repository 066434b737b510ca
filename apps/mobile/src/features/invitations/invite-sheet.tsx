import type { InvitationStatus } from '@fach/domain/invitations/invitation-schemas';
import type { OwnOfferSummary } from '@fach/domain/offers/offer-schemas';
import { useRouter } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-errors.ts';
import { getErrorMessage } from '../../api/get-error-message.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useOwnOffersQuery } from '../offers/offer-queries.ts';
import { InvitationBadge } from './invitation-badge.tsx';
import { useInvitationsQuery, useInviteMutation } from './invitation-queries.ts';

interface InviteOfferCardProps {
  offer: OwnOfferSummary;
  candidateId: string;
  invitationStatus: InvitationStatus | undefined;
}

function InviteOfferCard({ offer, candidateId, invitationStatus }: InviteOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const inviteMutation = useInviteMutation();

  function showError(error: Error): void {
    // The general text of already_applied addresses the tradesperson.
    showToast(
      'error',
      hasErrorCode(error, 'already_applied') ? t('invitations.alreadyApplied') : getErrorMessage(error, t),
    );
  }

  const inviteButton = (
    <Button
      variant="primary"
      label={t('invitations.invite')}
      requiresConnection
      isLoading={inviteMutation.isPending}
      onPress={() => inviteMutation.mutate({ offerId: offer.id, candidateId }, { onError: showError })}
    />
  );
  return (
    <Card>
      <ListRow title={offer.title} subtitle={offer.city} trailing={!invitationStatus && inviteButton} />
      {invitationStatus && (
        <Row aria-live="polite">
          <InvitationBadge status={invitationStatus} />
        </Row>
      )}
    </Card>
  );
}

/** Lists the company's open offers, each with an Invite button or the status of its invitation. */
export function InviteSheet({ candidateId, onClose }: { candidateId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const offersQuery = useOwnOffersQuery('open');
  const { data: invitations } = useInvitationsQuery({ candidateId });

  function openOfferForm(): void {
    onClose();
    router.navigate('/offers/new');
  }

  return (
    <Sheet title={t('invitations.chooseOffer')} onClose={onClose}>
      <PagedList
        query={offersQuery}
        renderItem={(offer) => (
          <InviteOfferCard
            key={offer.id}
            offer={offer}
            candidateId={candidateId}
            invitationStatus={invitations?.find(({ offerId }) => offerId === offer.id)?.status}
          />
        )}
        emptyState={
          <EmptyState
            icon={Briefcase}
            title={t('invitations.noOffers.title')}
            message={t('invitations.noOffers.message')}
          >
            <Button variant="accent" label={t('invitations.noOffers.action')} onPress={openOfferForm} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}
