import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button.tsx';
import { ListCard } from './list-card.tsx';
import { SCREEN_PADDING } from './theme.ts';

interface ActionMenuProps {
  onClose: () => void;
  /** One `ListRow` for each action. */
  children: ReactNode;
}

/** A few actions at the bottom of the screen. It is open while it is mounted. */
export function ActionMenu({ onClose, children }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.backdrop, { paddingBottom: SCREEN_PADDING + insets.bottom }]}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
        <ListCard>{children}</ListCard>
        <Button label={t('common.cancel')} onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 8,
    padding: SCREEN_PADDING,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
});
