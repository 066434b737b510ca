import { type Locale, LOCALES } from '@fach/domain/locales/locales';
import { getLanguageLabel } from '@fach/domain/qualifications/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/layout.tsx';

interface CvLanguagePickerProps {
  value: Locale;
  onChange: (locale: Locale) => void;
}

export function CvLanguagePicker({ value, onChange }: CvLanguagePickerProps): ReactNode {
  const { t } = useTranslation();
  const appLocale = useLocale();
  return (
    <Row isWrapping role="radiogroup" aria-label={t('cv.language')} style={{ rowGap: 0 }}>
      {LOCALES.map((locale) => (
        <Chip
          key={locale}
          role="radio"
          label={getLanguageLabel(locale, appLocale)}
          isSelected={locale === value}
          onPress={() => onChange(locale)}
        />
      ))}
    </Row>
  );
}
