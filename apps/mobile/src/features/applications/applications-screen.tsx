import { useRouter } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useInvitationsQuery } from '../invitations/invitation-queries.ts';
import { PendingInvitationsSection } from '../invitations/pending-invitations-section.tsx';
import { ApplicationCard } from './application-card.tsx';
import { useApplicationsQuery } from './application-queries.ts';

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const invitationsQuery = useInvitationsQuery({ status: 'pending' });
  const header = Boolean(invitationsQuery.data?.length) && (
    <>
      <PendingInvitationsSection query={invitationsQuery} />
      <Text role="heading" variant="heading">
        {t('applications.yourApplications')}
      </Text>
    </>
  );

  return (
    <TabScreen title={t('common.tabs.applications')}>
      <PagedList
        query={useApplicationsQuery()}
        onRefresh={invitationsQuery.refetch}
        header={header}
        renderItem={(application) => <ApplicationCard application={application} />}
        emptyState={
          <EmptyState icon={Send} title={t('applications.empty.title')} message={t('applications.empty.message')}>
            <Button variant="accent" label={t('applications.empty.action')} onPress={() => router.navigate('/jobs')} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
