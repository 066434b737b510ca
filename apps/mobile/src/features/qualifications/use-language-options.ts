import { LANGUAGES } from '@fach/domain/qualifications/languages';
import { useLocale } from '../../i18n/use-locale.ts';
import type { PickerOption } from '../../ui/picker-sheet.tsx';

export function useLanguageOptions(): PickerOption[] {
  const locale = useLocale();
  return LANGUAGES.map(({ code, labels }) => ({ value: code, label: labels[locale], keywords: Object.values(labels) }));
}
