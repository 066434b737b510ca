export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'imprint'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];
