import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, TYPOGRAPHY, useColors } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...props}
      // flexShrink makes a text in a row wrap where it would overflow.
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
