import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { type ColorName, CONTROL_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE, useColors } from './theme.ts';
import { type ActionProps, Touchable } from './touchable.tsx';

interface IconButtonProps extends ActionProps {
  icon: IconSource;
  label: string;
  color?: ColorName;
  isOutlined?: boolean;
  isSelected?: boolean;
}

export function IconButton({ icon, label, color, isOutlined, isSelected, ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-selected={isSelected}
      style={[
        styles.button,
        isOutlined && [styles.outlined, { borderColor: colors.inputBorder, backgroundColor: colors.surface }],
      ]}
    >
      <Icon source={icon} color={color} size={24} isFilled={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  outlined: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderWidth: 1, borderRadius: CONTROL_RADIUS },
});
