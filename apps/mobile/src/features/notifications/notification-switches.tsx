import type { NotificationType } from '@fach/domain/notifications/notification-data';
import { NOTIFICATION_TYPES_BY_ROLE, type NotificationSettings } from '@fach/domain/notifications/notification-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { ListCard } from '../../ui/list-card.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { useSaveNotificationSettingsMutation } from './notification-settings-queries.ts';

export function NotificationSwitches({ savedSettings }: { savedSettings: NotificationSettings }): ReactNode {
  const { t } = useTranslation();
  const role = useSession()?.user.role;
  const isOffline = useIsOffline();
  const saveMutation = useSaveNotificationSettingsMutation();
  // A switch moves at once, and moves back if the request fails.
  const settings = saveMutation.isPending ? saveMutation.variables : savedSettings;
  const types = role ? NOTIFICATION_TYPES_BY_ROLE[role] : [];

  function setTypeEnabled(type: NotificationType, isEnabled: boolean): void {
    const otherTypes = settings.disabledTypes.filter((disabledType) => disabledType !== type);
    saveMutation.mutate({ ...settings, disabledTypes: isEnabled ? otherTypes : [...otherTypes, type] });
  }

  return (
    <>
      <ListCard>
        {types.map((type) => (
          <SwitchRow
            key={type}
            label={t(`notifications.types.${type}`)}
            value={!settings.disabledTypes.includes(type)}
            disabled={isOffline}
            onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
          />
        ))}
      </ListCard>
      <ListCard>
        <SwitchRow
          label={t('notifications.emailDigest')}
          description={t('notifications.emailDigestDescription')}
          value={settings.emailDigestEnabled}
          disabled={isOffline}
          onChange={(emailDigestEnabled) => saveMutation.mutate({ ...settings, emailDigestEnabled })}
        />
      </ListCard>
    </>
  );
}
