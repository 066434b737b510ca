import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { NotificationCard } from './notification-card.tsx';
import { useMarkReadMutation, useNotificationsQuery, useUnreadCountQuery } from './notification-queries.ts';

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const markReadMutation = useMarkReadMutation();
  const showError = useShowError();
  return (
    <Button
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      requiresConnection
      isLoading={markReadMutation.isPending}
      onPress={() => markReadMutation.mutate({}, { onError: showError })}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const unreadCountQuery = useUnreadCountQuery();
  const unreadCount = unreadCountQuery.data?.unreadCount ?? 0;
  return (
    <Screen title={t('notifications.title')} footer={unreadCount > 0 && <MarkAllReadButton />}>
      <PagedList
        query={useNotificationsQuery()}
        onRefresh={unreadCountQuery.refetch}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        emptyState={
          <EmptyState icon={Bell} title={t('notifications.empty.title')} message={t('notifications.empty.message')}>
            <Button label={t('notifications.empty.action')} onPress={() => router.push('/settings')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
