import { type Locale, LOCALES, type LocalizedText } from '@fach/domain/locales/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveLocale } from '../../i18n/stored-locale.ts';
import { useLocale } from '../../i18n/use-locale.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/layout.tsx';

const LANGUAGE_NAMES: LocalizedText = { pl: 'Polski', de: 'Deutsch', en: 'English' };

export function LanguagePicker(): ReactNode {
  const { t, i18n } = useTranslation();
  const { storage } = useDependencies();
  const currentLocale = useLocale();

  async function changeLocale(locale: Locale): Promise<void> {
    await i18n.changeLanguage(locale);
    await saveLocale(storage, locale);
  }

  return (
    <Row isWrapping role="radiogroup" aria-label={t('accounts.language')}>
      {LOCALES.map((locale) => (
        <Chip
          key={locale}
          role="radio"
          label={LANGUAGE_NAMES[locale]}
          isSelected={locale === currentLocale}
          onPress={() => changeLocale(locale)}
        />
      ))}
    </Row>
  );
}
