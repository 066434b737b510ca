import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return <IconButton icon={Settings} label={t('accounts.settings')} onPress={() => router.navigate('/settings')} />;
}
