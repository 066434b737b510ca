import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../api/use-is-offline.ts';
import { Notice } from './notice.tsx';
import { SCREEN_PADDING } from './theme.ts';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    isOffline && (
      <View style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
        <Notice tone="warning" icon={WifiOff} message={t('common.offline')} />
      </View>
    )
  );
}
