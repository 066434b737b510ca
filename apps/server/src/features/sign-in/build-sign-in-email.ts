import type { Locale } from '@fach/domain/locales/locales';
import { CODE_LIFETIME_MINUTES } from '@fach/domain/sign-in/sign-in-schemas';
import type { Email } from '../../ports/mailer.ts';

const TEXTS: Record<Locale, { title: string; instructions: string }> = {
  pl: {
    title: 'Twój kod do Fach',
    instructions: `Kod jest ważny przez ${CODE_LIFETIME_MINUTES} minut. Nie podawaj go nikomu. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.`,
  },
  de: {
    title: 'Ihr Code für Fach',
    instructions: `Der Code gilt ${CODE_LIFETIME_MINUTES} Minuten. Geben Sie ihn nicht weiter. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
  },
  en: {
    title: 'Your Fach code',
    instructions: `The code is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this email.`,
  },
};

export function buildSignInEmail(to: string, locale: Locale, code: string): Email {
  const { title, instructions } = TEXTS[locale];
  return { to, subject: `${title}: ${code}`, text: `${title}:\n\n${code}\n\n${instructions}\n` };
}
