import {
  getLanguageLabel,
  getLanguageLevelLabel,
  formatLanguageSkill,
  languageLevelSchema,
  type LanguageSkill,
} from '@fach/domain/qualifications/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface LanguageLevelChoiceProps {
  skill: LanguageSkill;
  onChange: (skill: LanguageSkill) => void;
}

export function LanguageLevelChoice({ skill, onChange }: LanguageLevelChoiceProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const label = t('qualifications.fields.level', { language: getLanguageLabel(skill.language, locale) });
  return (
    <Column style={{ paddingTop: 8 }}>
      <Text variant="detail" color="textMuted">
        {label}
      </Text>
      <Row isWrapping role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
        {languageLevelSchema.options.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={getLanguageLevelLabel(level, locale)}
            accessibleLabel={formatLanguageSkill({ ...skill, level }, locale)}
            isSelected={level === skill.level}
            onPress={() => onChange({ ...skill, level })}
          />
        ))}
      </Row>
    </Column>
  );
}
