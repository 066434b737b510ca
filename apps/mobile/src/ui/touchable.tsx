import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { useIsOffline } from '../api/use-is-offline.ts';

export interface ActionProps {
  onPress: () => unknown;
  disabled?: boolean;
  /** Disables the control while the device is offline. */
  requiresConnection?: boolean;
}

type TouchableProps = ActionProps & Omit<PressableProps, keyof ActionProps | 'style'> & Pick<ViewProps, 'style'>;

/** The base of every pressable control: a button role, and pressed and disabled states. */
export function Touchable({
  onPress,
  disabled = false,
  requiresConnection = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresConnection && isOffline);
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, isDisabled && { opacity: 0.5 }]}
    />
  );
}
