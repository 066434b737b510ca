import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './layout.tsx';
import { OfflineBanner } from './offline-banner.tsx';
import { Text } from './text.tsx';
import { SCREEN_PADDING, useColors } from './theme.ts';

interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, within reach of the thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Footer({ bottomInset = 0, children }: { bottomInset?: number; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: 12 + bottomInset, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

/** A screen of the stack, under the native header. */
export function Screen({ title, actions, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !footer && { paddingBottom: insets.bottom }]}>
      <Stack.Screen options={{ title, headerRight: actions ? () => <Row gap={0}>{actions}</Row> : undefined }} />
      <OfflineBanner />
      <View style={styles.screen}>{children}</View>
      {footer && <Footer bottomInset={insets.bottom}>{footer}</Footer>}
    </View>
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, actions, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row justify="space-between" style={styles.tabHeader}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Row gap={0}>{actions}</Row>
      </Row>
      <OfflineBanner />
      <View style={styles.screen}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tabHeader: { minHeight: 60, paddingLeft: SCREEN_PADDING, paddingRight: 4 },
  footer: { gap: 8, borderTopWidth: 1, paddingTop: 12, paddingHorizontal: SCREEN_PADDING },
});
