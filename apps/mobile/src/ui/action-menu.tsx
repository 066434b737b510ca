import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button.tsx';
import { ListCard } from './list-card.tsx';
import { CARD_RADIUS, SCREEN_PADDING, useColors } from './theme.ts';

interface ActionMenuProps {
  onClose: () => void;
  /** One `ListRow` for each action. */
  children: ReactNode;
}

/** A few actions at the bottom of the screen. It is open while it is mounted and its screen is focused. */
export function ActionMenu({ onClose, children }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = SCREEN_PADDING + useSafeAreaInsets().bottom;
  // A native modal lies above the whole stack, and would cover the screen that a push or a link opens.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Pressable aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]} onPress={onClose} />
      <View style={[styles.panel, { paddingBottom, backgroundColor: colors.background }]}>
        <ListCard>{children}</ListCard>
        <Button label={t('common.cancel')} onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  panel: {
    marginTop: 'auto',
    gap: 12,
    padding: SCREEN_PADDING,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
});
