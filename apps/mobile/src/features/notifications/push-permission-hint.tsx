import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { usePushPermission } from './use-push-permission.ts';
import { useRequestPushPermission } from './use-request-push-permission.ts';

export function PushPermissionHint(): ReactNode {
  const { t } = useTranslation();
  const { pushNotifications } = useDependencies();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const showError = useShowError();
  if (permission === undefined || permission === 'granted') {
    return null;
  }

  return (
    <>
      <Notice tone="warning" icon={BellOff} message={t('notifications.permission.hint')} />
      {permission === 'denied' ? (
        <Button
          label={t('notifications.permission.openSettings')}
          onPress={() => pushNotifications.openSystemSettings().catch(showError)}
        />
      ) : (
        <Button label={t('notifications.permission.request')} onPress={requestPermission} />
      )}
    </>
  );
}
