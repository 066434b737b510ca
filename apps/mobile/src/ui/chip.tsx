import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, useColors } from './theme.ts';
import { type ActionProps, Touchable } from './touchable.tsx';

interface ChipProps extends ActionProps {
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconSource;
  trailingIcon?: IconSource;
}

export function Chip({
  label,
  accessibleLabel,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={accessibleLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <Row gap={4} style={[styles.chip, colorStyle]}>
        {icon && <Icon source={icon} color={foreground} size={16} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} color={foreground} size={16} />}
      </Row>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips, from edge to edge of the screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: { minHeight: 40, borderWidth: 1, borderRadius: 20, paddingHorizontal: 14, paddingVertical: 4 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
