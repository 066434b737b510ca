import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/icon-button.tsx';

export function CloseModalButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return <IconButton icon={X} label={t('common.close')} onPress={() => router.back()} />;
}
