import { useRouter } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { ApplicationCard } from './application-card.tsx';
import { useApplicationsQuery } from './application-queries.ts';

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TabScreen title={t('common.tabs.applications')}>
      <PagedList
        query={useApplicationsQuery()}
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
