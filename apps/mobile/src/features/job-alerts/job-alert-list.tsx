import { useRouter } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { JobAlertCard } from './job-alert-card.tsx';
import { useJobAlertsQuery } from './job-alert-queries.ts';

export function JobAlertList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <PagedList
      query={useJobAlertsQuery()}
      // The key keeps a recycled row from showing another alert's pending change.
      renderItem={(jobAlert) => <JobAlertCard key={jobAlert.id} jobAlert={jobAlert} />}
      emptyState={
        <EmptyState icon={BellPlus} title={t('jobAlerts.empty.title')} message={t('jobAlerts.empty.message')}>
          <Button variant="accent" label={t('jobAlerts.empty.action')} onPress={() => router.navigate('/jobs')} />
        </EmptyState>
      }
    />
  );
}
