import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { MessageScreen } from '../../ui/message-screen.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';

export function UpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const { storeUrl } = useDependencies();
  const openUrl = useOpenUrl();
  return (
    <MessageScreen icon={Download} title={t('accounts.update.title')} message={t('accounts.update.message')}>
      {storeUrl && <Button variant="accent" label={t('accounts.update.openStore')} onPress={() => openUrl(storeUrl)} />}
    </MessageScreen>
  );
}
