import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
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

/** A full-screen modal that is open while it is mounted. Android's back button calls `onClose`. */
export function Sheet({ title, footer, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
          <SafeAreaView style={styles.fill}>
            <Row justify="space-between" style={styles.header}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            <View style={styles.fill}>{children}</View>
            {footer && <Footer>{footer}</Footer>}
          </SafeAreaView>
        </KeyboardAvoidingView>
        <ToastHost />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, paddingLeft: SCREEN_PADDING, paddingRight: 4 },
});
