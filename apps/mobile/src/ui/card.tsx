import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** A screen reader treats a pressable card as one element, so its own buttons go into these two slots. */
  cornerAction?: ReactNode;
  footer?: ReactNode;
}

export function Card({ children, onPress, cornerAction, footer }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {cornerAction && <View style={styles.cornerAction}>{cornerAction}</View>}
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: CARD_RADIUS },
  content: { padding: 16, gap: 12 },
  cornerAction: { position: 'absolute', top: 4, right: 4 },
  footer: { paddingTop: 0 },
});
