import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/get-error-message.ts';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { Skeleton } from './skeleton.tsx';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; isPaused: boolean; refetch: () => Promise<unknown> };
  skeletonCardCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even if stale, or else its offline, error or loading state. */
export function QueryView<Data>({ query, skeletonCardCount, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <EmptyState icon={WifiOff} title={t('common.notLoaded')} message={t('common.loadsWhenOnline')} />;
  }
  if (query.error) {
    return (
      <EmptyState icon={CircleAlert} title={t('common.notLoaded')} message={getErrorMessage(query.error, t)}>
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return <Skeleton cardCount={skeletonCardCount} />;
}
