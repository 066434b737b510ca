import { DEFAULT_MAX_TEXT_LENGTH } from '@fach/domain/text/text-schemas';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { Input } from './input.tsx';

const DEFAULT_DEBOUNCE_MS = 300;

interface SearchInputProps {
  label: string;
  value: string;
  /** Called when the user has stopped typing for `debounceMs`. Until then, only this component renders. */
  onChange: (text: string) => void;
  debounceMs?: number;
  autoFocus?: boolean;
}

export function SearchInput({
  label,
  value,
  onChange,
  debounceMs = DEFAULT_DEBOUNCE_MS,
  autoFocus,
}: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const text = pendingText ?? value;

  function submitText(submittedText: string): void {
    onChange(submittedText);
    setPendingText(null);
  }
  const submitPendingText = useEffectEvent(submitText);

  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => submitPendingText(pendingText), debounceMs);
    return () => clearTimeout(timer);
  }, [pendingText, debounceMs]);

  return (
    <Input
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setPendingText}
      onSubmitEditing={() => submitText(text)}
      maxLength={DEFAULT_MAX_TEXT_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon source={Search} color="textMuted" size={20} />}
      trailing={
        text !== '' && (
          <IconButton icon={X} color="textMuted" label={t('common.clear')} onPress={() => submitText('')} />
        )
      }
    />
  );
}
