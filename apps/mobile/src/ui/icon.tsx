import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme.ts';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ source: Source, color = 'text', size = 22, isFilled }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
