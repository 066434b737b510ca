import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Notice } from './notice.tsx';
import { CONTROL_RADIUS, SCREEN_PADDING } from './theme.ts';

// Keeps the header's back button and actions uncovered.
const TOAST_TOP_OFFSET = 60;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 = '' }) => (
    <View style={styles.toast}>
      <Notice tone="success" icon={CircleCheck} message={text1} />
    </View>
  ),
  error: ({ text1 = '' }) => (
    <View style={styles.toast}>
      <Notice tone="danger" message={text1} />
    </View>
  ),
};

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A native modal covers the root host, so each modal mounts its own. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOAST_TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_PADDING,
    borderRadius: CONTROL_RADIUS,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
});
