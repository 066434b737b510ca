import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap={12} align="center" style={{ paddingVertical: 32, paddingHorizontal: 16 }}>
      <View style={{ padding: 20, borderRadius: 40, backgroundColor: colors.infoBackground }}>
        <Icon source={icon} color="info" size={32} />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}
