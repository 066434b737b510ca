import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Text } from './text.tsx';
import { type ColorName, CONTROL_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE, useColors } from './theme.ts';
import { type ActionProps, Touchable } from './touchable.tsx';

export type ButtonVariant = 'accent' | 'primary' | 'outline' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName; border?: ColorName }> = {
  accent: { foreground: 'onAccent', background: 'accent' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'text', background: 'surface', border: 'inputBorder' },
  danger: { foreground: 'danger', background: 'surface', border: 'inputBorder' },
  link: { foreground: 'info' },
};

interface ButtonProps extends ActionProps {
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
  /** A screen has one `accent` button, for its main action. */
  variant?: ButtonVariant;
  icon?: IconSource;
  isLoading?: boolean;
  /** Shares the width of a wrapping `Row` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  accessibleLabel,
  variant = 'outline',
  icon,
  isLoading = false,
  isFlexible,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        isFlexible && styles.flexible,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon source={icon} color={foreground} size={20} />
      )}
      <Text variant="bodyStrong" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
