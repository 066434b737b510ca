import { LOCALES } from '@fach/domain/locales/locales';
import {
  getLanguageLabel,
  type LanguageLevel,
  type LanguageSkill,
  MAX_LANGUAGE_COUNT,
} from '@fach/domain/qualifications/languages';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { Field, type FormFieldProps } from '../../ui/forms/field.tsx';
import { Row } from '../../ui/layout.tsx';
import { PickerSheet } from '../../ui/picker-sheet.tsx';
import { LanguageLevelChoice } from './language-level-choice.tsx';
import { useLanguageOptions } from './use-language-options.ts';

const INITIAL_LEVEL: LanguageLevel = 'conversational';

interface LanguagesFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Adds a choice for the empty list. A field without a value then counts as unanswered. */
  noneLabel?: string;
}

export function LanguagesField<Values extends FieldValues>({
  control,
  name,
  noneLabel,
  ...labelProps
}: LanguagesFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const options = useLanguageOptions();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const skills = field.value as LanguageSkill[] | null | undefined;
  const selectedLanguages = skills?.map((skill) => skill.language) ?? [];
  const visibleLanguages = [...new Set([...LOCALES, ...selectedLanguages])];

  function setLanguages(languages: string[]): void {
    const levels = new Map(skills?.map(({ language, level }) => [language, level]));
    field.onChange(languages.map((language) => ({ language, level: levels.get(language) ?? INITIAL_LEVEL })));
  }

  function toggleLanguage(language: string): void {
    const otherLanguages = selectedLanguages.filter((selectedLanguage) => selectedLanguage !== language);
    setLanguages(selectedLanguages.includes(language) ? otherLanguages : [...otherLanguages, language]);
  }

  function replaceSkill(newSkill: LanguageSkill): void {
    field.onChange(skills?.map((skill) => (skill.language === newSkill.language ? newSkill : skill)));
  }

  return (
    <Field {...labelProps} errorMessage={fieldState.error?.message}>
      <Row isWrapping style={{ rowGap: 0 }}>
        {noneLabel && (
          <Chip role="checkbox" label={noneLabel} isSelected={skills?.length === 0} onPress={() => setLanguages([])} />
        )}
        {visibleLanguages.map((language) => (
          <Chip
            key={language}
            role="checkbox"
            label={getLanguageLabel(language, locale)}
            isSelected={selectedLanguages.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
        <Chip icon={Plus} label={t('qualifications.fields.otherLanguage')} onPress={() => setIsPickerOpen(true)} />
      </Row>
      {skills?.map((skill) => (
        <LanguageLevelChoice key={skill.language} skill={skill} onChange={replaceSkill} />
      ))}
      {isPickerOpen && (
        <PickerSheet
          title={labelProps.label}
          options={options}
          selectedValues={selectedLanguages}
          maxSelectedCount={MAX_LANGUAGE_COUNT}
          onChange={setLanguages}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
