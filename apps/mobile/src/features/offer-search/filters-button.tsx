import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/icon-button.tsx';

/** Shows how many of the sheet's filters are set, because their chips can be scrolled out of view. */
export function FiltersButton({ activeCount, onPress }: { activeCount: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <IconButton isOutlined icon={SlidersHorizontal} label={t('offerSearch.filters')} onPress={onPress} />
      {activeCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Badge tone="info" label={String(activeCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -6, right: -8, pointerEvents: 'none' },
});
