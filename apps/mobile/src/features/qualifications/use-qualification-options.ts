import { listSuggestedQualifications } from '@fach/domain/qualifications/list-suggested-qualifications';
import {
  findOriginalQualificationName,
  QUALIFICATION_CATEGORIES,
  QUALIFICATION_DEFINITIONS,
  type QualificationDefinition,
} from '@fach/domain/qualifications/qualification-catalogue';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import type { PickerOption } from '../../ui/picker-sheet.tsx';

/** The suggestions for `trades` come first, and the other qualifications follow by category. */
export function useQualificationOptions(trades: string[] = []): PickerOption[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const suggestions = listSuggestedQualifications(trades);
  const otherDefinitions = QUALIFICATION_DEFINITIONS.filter((definition) => !suggestions.includes(definition));

  function toOption({ code, labels, keywords = [], summaries }: QualificationDefinition, group: string): PickerOption {
    // Only a name from another country needs its explanation in the list.
    const isForeign = findOriginalQualificationName(code, locale) !== undefined;
    return {
      value: code,
      label: labels[locale],
      description: isForeign ? summaries[locale] : undefined,
      group,
      keywords: [...Object.values(labels), ...keywords],
    };
  }

  return [
    ...suggestions.map((definition) => toOption(definition, t('qualifications.suggested'))),
    ...QUALIFICATION_CATEGORIES.flatMap((category) =>
      otherDefinitions
        .filter((definition) => definition.category === category.code)
        .map((definition) => toOption(definition, category.labels[locale])),
    ),
  ];
}
