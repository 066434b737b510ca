import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { useNotificationSettingsQuery } from './notification-settings-queries.ts';
import { NotificationSwitches } from './notification-switches.tsx';
import { PushPermissionHint } from './push-permission-hint.tsx';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('notifications.title')}>
      <PushPermissionHint />
      <QueryView query={useNotificationSettingsQuery()} skeletonCardCount={1}>
        {(settings) => <NotificationSwitches savedSettings={settings} />}
      </QueryView>
    </Section>
  );
}
