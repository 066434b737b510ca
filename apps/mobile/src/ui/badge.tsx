import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { type Tone, TONE_COLORS, useColors } from './theme.ts';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={14} />}
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4 },
});
