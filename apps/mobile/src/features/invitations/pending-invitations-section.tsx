import type { Invitation } from '@fach/domain/invitations/invitation-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { NextPageStatus } from '../../ui/paged-list.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { CompanyHeader } from '../companies/company-header.tsx';
import { useDeclineInvitationMutation } from './invitation-queries.ts';

function PendingInvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();
  const declineMutation = useDeclineInvitationMutation();
  const { offer } = invitation;

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invitations.declineTitle'),
      message: t('invitations.declineMessage'),
      confirmLabel: t('invitations.decline'),
      isDestructive: true,
    });
    if (isConfirmed) declineMutation.mutate(invitation.id, { onError: showError });
  }

  const actions = (
    <Row isWrapping>
      <Button
        isFlexible
        label={t('invitations.decline')}
        requiresConnection
        isLoading={declineMutation.isPending}
        onPress={declineInvitation}
      />
      <Button
        isFlexible
        variant="primary"
        label={t('applications.apply')}
        requiresConnection
        onPress={() => router.navigate(`/offers/${offer.id}/apply`)}
      />
    </Row>
  );
  return (
    <Card onPress={() => router.navigate(`/offers/${offer.id}`)} footer={actions}>
      <CompanyHeader company={offer.company} offerTitle={offer.title} />
      <Text variant="detail" color="textMuted">
        {t('invitations.description', { city: offer.city })}
      </Text>
    </Card>
  );
}

export function PendingInvitationsSection({ query }: { query: PagedQuery<Invitation> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('invitations.title')}>
      {query.data?.map((invitation) => (
        <PendingInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <NextPageStatus query={query} />
    </Section>
  );
}
