import { stdnum } from 'stdnum';
import { createFieldError } from '../../http/api-error.ts';

/** The digit count tells the three kinds apart, so the prefix is optional. */
const TAX_ID_FORMATS = [
  { prefix: 'PL', pattern: /^(?:PL)?(\d{10})$/, validator: stdnum.PL?.nip },
  { prefix: 'DE', pattern: /^(?:DE)?(\d{9})$/, validator: stdnum.DE?.vat },
  { prefix: 'ATU', pattern: /^(?:AT)?U?(\d{8})$/, validator: stdnum.AT?.uid },
];

/** Returns a NIP, USt-IdNr. or UID with its prefix and without separators, or throws a field error at `taxId`. */
export function parseTaxId(text: string): string {
  const compactText = text.toUpperCase().replace(/[\s.\p{Dash}]/gu, '');
  for (const { prefix, pattern, validator } of TAX_ID_FORMATS) {
    const digits = pattern.exec(compactText)?.[1];
    // All zeros have a valid NIP checksum.
    if (digits && Number(digits) > 0 && validator?.validate(prefix + digits).isValid) {
      return prefix + digits;
    }
  }
  throw createFieldError('taxId', 'invalid_tax_id');
}
