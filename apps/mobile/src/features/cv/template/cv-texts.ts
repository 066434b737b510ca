import { de } from '../../../i18n/locales/de/index.ts';
import { en } from '../../../i18n/locales/en/index.ts';
import { pl } from '../../../i18n/locales/pl/index.ts';

/** A CV's language is independent of the app's, so the template selects its texts by locale. */
export const CV_TEXTS = {
  pl: { ...pl.cv.template, documentKinds: pl.documents.kinds },
  de: { ...de.cv.template, documentKinds: de.documents.kinds },
  en: { ...en.cv.template, documentKinds: en.documents.kinds },
};
