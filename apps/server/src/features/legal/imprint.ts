import type { Locale } from '@fach/domain/locales/locales';
import type { LegalDocument } from './legal-document.ts';

export const IMPRINT: Record<Locale, LegalDocument> = {
  en: {
    title: 'Imprint',
    operatorHeading: 'Fach is operated by',
    sections: [
      {
        heading: 'Point of contact',
        paragraphs: [
          'Users and authorities reach us at the email address above, in Polish, German or English (Articles 11 and 12 of the Digital Services Act).',
        ],
      },
      {
        heading: 'Sources',
        paragraphs: ['Place names and coordinates are adapted from GeoNames (geonames.org), licensed under CC BY 4.0.'],
      },
    ],
  },
  pl: {
    title: 'Dane operatora',
    operatorHeading: 'Operator serwisu Fach',
    sections: [
      {
        heading: 'Punkt kontaktowy',
        paragraphs: [
          'Użytkownicy i organy mogą pisać na powyższy adres e-mail po polsku, niemiecku lub angielsku (art. 11 i 12 aktu o usługach cyfrowych).',
        ],
      },
      {
        heading: 'Źródła',
        paragraphs: [
          'Nazwy i współrzędne miejscowości opracowano na podstawie danych GeoNames (geonames.org), na licencji CC BY 4.0.',
        ],
      },
    ],
  },
  de: {
    title: 'Impressum',
    operatorHeading: 'Fach wird betrieben von',
    sections: [
      {
        heading: 'Kontaktstelle',
        paragraphs: [
          'Nutzer und Behörden erreichen uns unter der oben genannten E-Mail-Adresse auf Deutsch, Polnisch oder Englisch (Art. 11 und 12 des Gesetzes über digitale Dienste).',
        ],
      },
      {
        heading: 'Quellen',
        paragraphs: ['Ortsnamen und Koordinaten beruhen auf Daten von GeoNames (geonames.org), Lizenz CC BY 4.0.'],
      },
    ],
  },
};
