import { renderCvHtml } from '@fach/domain/cv/template/render-cv-html';
import type { Locale } from '@fach/domain/locales/locales';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { Field } from '../../ui/forms/field.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { CvActions } from './cv-actions.tsx';
import { CvLanguagePicker } from './cv-language-picker.tsx';
import { useCvQuery } from './cv-queries.ts';

export function CvScreen(): ReactNode {
  const { t } = useTranslation();
  const { HtmlView } = useDependencies();
  const cvQuery = useCvQuery();
  const appLocale = useLocale();
  const [chosenLocale, setChosenLocale] = useState<Locale>();
  const locale = chosenLocale ?? cvQuery.data?.file?.locale ?? appLocale;
  return (
    <FormLoader title={t('cv.yourCv')} query={cvQuery}>
      {(cv) => (
        <Screen title={t('cv.yourCv')} footer={<CvActions cv={cv} locale={locale} />}>
          <Column style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
            <Field label={t('cv.language')} hint={locale === appLocale ? undefined : t('cv.languageHint')}>
              <CvLanguagePicker value={locale} onChange={setChosenLocale} />
            </Field>
          </Column>
          <HtmlView label={t('cv.preview')} html={renderCvHtml(cv.content, locale)} />
        </Screen>
      )}
    </FormLoader>
  );
}
