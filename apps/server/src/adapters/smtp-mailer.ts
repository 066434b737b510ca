import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { type Mailer, RecipientRefusedError } from '../ports/mailer.ts';

// nodemailer's defaults range from 30 seconds to 10 minutes, and a user waits for the sign-in email.
const SMTP_TIMEOUT_MS = 4000;

// A refused sender has the same `code` and `permanent`; only `command` differs.
const refusedRecipientSchema = z.object({
  code: z.literal('EENVELOPE'),
  command: z.literal('RCPT TO'),
  permanent: z.literal(true),
});

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({ ...email, from });
      } catch (error) {
        if (refusedRecipientSchema.safeParse(error).success) {
          throw new RecipientRefusedError('the SMTP server permanently refused RCPT TO');
        }
        throw error;
      }
    },
  };
}
