import { z } from 'zod';
import type { Locale } from '../locales/locales.ts';

export const reportReasonSchema = z.enum([
  'scam',
  'misleading',
  'discrimination',
  'harassment',
  'spam',
  'illegal',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** Shared by the app, the public report form and the moderation pages. */
export const REPORT_REASON_LABELS: Record<Locale, Record<ReportReason, string>> = {
  en: {
    scam: 'Scam, or asks for money or ID',
    misleading: 'False or misleading details',
    discrimination: 'Discrimination',
    harassment: 'Insults or harassment',
    spam: 'Spam or advertising',
    illegal: 'Other illegal content',
    other: 'Something else',
  },
  pl: {
    scam: 'Oszustwo, żądanie pieniędzy lub dowodu',
    misleading: 'Fałszywe lub mylące informacje',
    discrimination: 'Dyskryminacja',
    harassment: 'Obrażanie lub nękanie',
    spam: 'Spam lub reklama',
    illegal: 'Inne nielegalne treści',
    other: 'Inny powód',
  },
  de: {
    scam: 'Betrug, verlangt Geld oder Ausweis',
    misleading: 'Falsche oder irreführende Angaben',
    discrimination: 'Diskriminierung',
    harassment: 'Beleidigung oder Belästigung',
    spam: 'Spam oder Werbung',
    illegal: 'Andere rechtswidrige Inhalte',
    other: 'Anderer Grund',
  },
};
