import type { Locale } from '../locales/locales.ts';
import type { DocumentKind } from './document-schemas.ts';

const KIND_LABELS: Record<Locale, Record<DocumentKind, string>> = {
  pl: { certificate: 'Certyfikat', licence: 'Uprawnienia', diploma: 'Dyplom', other: 'Inny' },
  de: { certificate: 'Zertifikat', licence: 'Berechtigung', diploma: 'Zeugnis', other: 'Sonstiges' },
  en: { certificate: 'Certificate', licence: 'Licence', diploma: 'Diploma', other: 'Other' },
};

export function getDocumentKindLabel(kind: DocumentKind, locale: Locale): string {
  return KIND_LABELS[locale][kind];
}
