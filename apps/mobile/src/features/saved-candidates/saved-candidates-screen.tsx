import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { useSavedCandidatesQuery } from './saved-candidate-queries.ts';
import { SavedCandidateRow } from './saved-candidate-row.tsx';

export function SavedCandidatesScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TabScreen title={t('common.tabs.saved')}>
      <PagedList
        query={useSavedCandidatesQuery()}
        // The list recycles rows, and the key keeps a swipe in progress with its own candidate.
        renderItem={(candidate) => <SavedCandidateRow key={candidate.id} candidate={candidate} />}
        emptyState={
          <EmptyState icon={Bookmark} title={t('candidates.saved.empty')} message={t('candidates.saved.emptyMessage')}>
            <Button variant="accent" label={t('candidates.saved.search')} onPress={() => router.navigate('/search')} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
