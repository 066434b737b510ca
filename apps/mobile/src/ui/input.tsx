import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Row } from './layout.tsx';
import { CONTROL_HEIGHT, CONTROL_RADIUS, TYPOGRAPHY, useColors } from './theme.ts';

interface InputFrameProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputFrame({ hasError, isFocused, children }: InputFrameProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.inputBorder },
        isFocused && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
        hasError && { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
      ]}
    >
      {children}
    </Row>
  );
}

export interface InputProps extends ComponentProps<typeof TextInput> {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({ label, hasError, leading, trailing, style, onBlur, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      {leading}
      <TextInput
        {...props}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
      />
      {trailing && <Row style={styles.trailing}>{trailing}</Row>}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: CONTROL_HEIGHT, borderWidth: 1, borderRadius: CONTROL_RADIUS, paddingHorizontal: 12 },
  // The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
  trailing: { marginRight: -12 },
});
