import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../icon-button.tsx';
import { Icon, type IconSource } from '../icon.tsx';
import { InputFrame } from '../input.tsx';
import { Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';

interface SelectButtonProps {
  label: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  icon?: IconSource;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  valueText,
  icon = ChevronDown,
  hasError,
  onPress,
  onClear,
}: SelectButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasValue = valueText !== '';
  return (
    <Row>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        style={{ flex: 1 }}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <InputFrame hasError={hasError}>
          <Text color={hasValue ? 'text' : 'textMuted'} style={{ flex: 1, paddingVertical: 12 }}>
            {hasValue ? valueText : t('common.choose')}
          </Text>
          <Icon source={icon} color="textMuted" size={20} />
        </InputFrame>
      </Touchable>
      {hasValue && onClear && (
        <IconButton isOutlined icon={X} label={t('common.removeItem', { name: label })} onPress={onClear} />
      )}
    </Row>
  );
}
