import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { invalidateResources } from '../../api/query-cache.ts';
import { useServices } from '../../services/services.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useUnreadCountQuery } from './notification-queries.ts';

const MAX_DISPLAYED_COUNT = 99;

function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const router = useRouter();
  const { queryClient } = useServices();
  const unreadCount = useUnreadCountQuery().data?.unreadCount ?? 0;
  const label = unreadCount > 0 ? t('notifications.titleWithCount', { unreadCount }) : t('notifications.title');

  function openInbox(): void {
    // The cached list can be older than the count.
    invalidateResources(queryClient, 'notifications');
    router.push('/notifications');
  }

  return (
    <View>
      <IconButton icon={Bell} label={label} onPress={openInbox} />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A visitor has no inbox. */
export function NotificationBell(): ReactNode {
  return useSession() && <InboxButton />;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 12,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
