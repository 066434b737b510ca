import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { Spacing } from './theme.ts';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's free space. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, align, justify, isFlexible, style, ...props }: ColumnProps): ReactNode {
  return (
    <View {...props} style={[{ gap, alignItems: align, justifyContent: justify }, isFlexible && { flex: 1 }, style]} />
  );
}

export function Row({ isWrapping, style, ...props }: ColumnProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap={8}
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]}
    />
  );
}
