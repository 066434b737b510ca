import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 && <Badge tone="info" icon={MessageSquare} label={t('messages.unread', { count })} />;
}
