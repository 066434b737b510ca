import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.tsx';
import { Row } from './layout.tsx';
import { Footer } from './screen.tsx';
import { Text } from './text.tsx';
import { SCREEN_PADDING, useColors } from './theme.ts';
import { ToastHost } from './toast.tsx';

interface SheetProps {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function SheetLayout({ title, footer, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <Row justify="space-between" style={[styles.header, { marginTop: insets.top }]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <View style={[styles.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && <Footer bottomInset={insets.bottom}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

/**
 * A full-screen modal that is open while it is mounted. Android's back button calls `onClose`.
 * Close a nested sheet before its parent: iOS dismisses one modal at a time.
 */
export function Sheet(props: SheetProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      animationType="slide"
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <SheetLayout {...props} />
        <ToastHost />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, paddingLeft: SCREEN_PADDING, paddingRight: 4 },
});
