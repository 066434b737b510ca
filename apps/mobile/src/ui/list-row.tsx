import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { type ColorName, MIN_TOUCH_SIZE } from './theme.ts';
import { type ActionProps, Touchable } from './touchable.tsx';

interface ListRowProps extends Partial<ActionProps> {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  iconColor?: ColorName;
  /** Defaults to a chevron in a pressable row. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'info',
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE }}>
      {icon && <Icon source={icon} color={iconColor} />}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon source={ChevronRight} color="textMuted" size={20} />)}
    </Row>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
