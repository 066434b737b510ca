import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_SIZE } from './theme.ts';
import { type ActionProps, Touchable } from './touchable.tsx';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface OptionRowProps extends ActionProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isChecked: boolean;
}

export function OptionRow({ role, label, description, isChecked, ...props }: OptionRowProps): ReactNode {
  return (
    <Touchable {...props} role={role} aria-label={label} accessibilityHint={description} aria-checked={isChecked}>
      <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE, paddingVertical: 8 }}>
        <Icon
          source={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
          color={isChecked ? 'primary' : 'inputBorder'}
          size={24}
        />
        <Column isFlexible>
          <Text variant={isChecked ? 'bodyStrong' : 'body'}>{label}</Text>
          {description && (
            <Text variant="detail" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
