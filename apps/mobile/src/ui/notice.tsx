import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, type Tone, TONE_COLORS, useColors } from './theme.ts';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Notice({ message, tone = 'info', icon }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const isError = tone === 'danger';
  return (
    <Row
      accessible
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      align="flex-start"
      style={{ padding: 12, borderRadius: CONTROL_RADIUS, backgroundColor: colors[background] }}
    >
      <Icon source={icon ?? (isError ? CircleAlert : Info)} color={foreground} size={20} />
      <Text variant="detail" color={foreground}>
        {message}
      </Text>
    </Row>
  );
}
