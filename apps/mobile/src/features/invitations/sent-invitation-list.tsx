import type { Invitation } from '@fach/domain/invitations/invitation-schemas';
import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatAge } from '../../i18n/use-format-age.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { CardHeader } from '../../ui/card-header.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { InvitationBadge } from './invitation-badge.tsx';
import { useInvitationsQuery } from './invitation-queries.ts';

function SentInvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const formatAge = useFormatAge();
  const { applicationId, candidateId, candidateName } = invitation;
  const path = applicationId ? `/applications/${applicationId}` : `/candidates/${candidateId}`;
  const canOpen = applicationId !== null || candidateName !== null;
  return (
    <Card onPress={canOpen ? () => router.navigate(path) : undefined}>
      <CardHeader
        avatar={<Avatar name={candidateName} shape="round" />}
        title={candidateName ?? t('applications.profileUnavailable')}
        subtitle={t('invitations.invitedAt', { age: formatAge(invitation.createdAt) })}
      />
      <Row>
        <InvitationBadge status={invitation.status} />
      </Row>
    </Card>
  );
}

export function SentInvitationList({ offerId }: { offerId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <PagedList
      query={useInvitationsQuery({ offerId })}
      renderItem={(invitation) => <SentInvitationCard invitation={invitation} />}
      emptyState={
        <EmptyState icon={UserPlus} title={t('invitations.empty.title')} message={t('invitations.empty.message')}>
          <Button label={t('invitations.findCandidates')} onPress={() => router.dismissTo('/search')} />
        </EmptyState>
      }
    />
  );
}
