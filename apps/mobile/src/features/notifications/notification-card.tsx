import { formatTimestamp } from '@fach/domain/dates/date-formats';
import { notificationDataSchema, type NotificationType } from '@fach/domain/notifications/notification-data';
import type { Notification } from '@fach/domain/notifications/notification-schemas';
import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon, type IconSource } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useOpenNotification } from './use-open-notification.ts';

const TYPE_ICONS: Record<NotificationType, IconSource> = {
  application_status: Send,
  job_alert: Briefcase,
  message: MessageSquare,
  invitation: Mail,
  invitation_declined: Mail,
  offer_closed: Archive,
  offer_expiring: Clock,
  applications_waiting: Users,
  qualification_expiring: Award,
  document_expiring: FileText,
};

export function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const openNotification = useOpenNotification();
  const isUnread = notification.readAt === null;
  // `data` is undefined for a type that a newer server knows and this build does not.
  const { data } = notificationDataSchema.safeParse(notification.data);

  return (
    <Card onPress={data && (() => openNotification(data))}>
      <Row gap={12} align="flex-start">
        <Icon source={data ? TYPE_ICONS[data.type] : Bell} color={isUnread ? 'info' : 'textMuted'} />
        <Column gap={4} isFlexible>
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{notification.title}</Text>
          <Text variant="detail" color={isUnread ? 'text' : 'textMuted'}>
            {notification.body}
          </Text>
          <Row justify="space-between">
            <Text variant="caption" color="textMuted">
              {formatTimestamp(notification.createdAt, locale)}
            </Text>
            {isUnread && <Badge tone="info" label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
