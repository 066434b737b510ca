import { getDefaultCvLocale } from '@fach/domain/cv/cv-rules';
import type { Locale } from '@fach/domain/locales/locales';
import { useState } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { useCvGenerator } from './use-cv-generator.ts';

export interface CvAttachment {
  isAttached: boolean;
  setIsAttached: (isAttached: boolean) => void;
  locale: Locale;
  setLocale: (locale: Locale) => void;
  /** Stores a current CV if one is to be attached, and resolves to the application's `attachCv`. */
  prepareCv: () => Promise<boolean>;
}

/** `offerRegion` is undefined while the offer loads. */
export function useCvAttachment(offerRegion: string | undefined): CvAttachment {
  const appLocale = useLocale();
  const { saveCv } = useCvGenerator();
  const [isAttached, setIsAttached] = useState(true);
  const [chosenLocale, setChosenLocale] = useState<Locale>();
  const locale = chosenLocale ?? (offerRegion ? getDefaultCvLocale(offerRegion) : appLocale);

  async function prepareCv(): Promise<boolean> {
    if (isAttached) await saveCv(locale);
    return isAttached;
  }

  return { isAttached, setIsAttached, locale, setLocale: setChosenLocale, prepareCv };
}
