import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { type Mailer, RecipientRefusedError } from '../ports/mailer.ts';

// nodemailer's defaults range from 30 seconds to 10 minutes, and a user waits for the sign-in email.
const SMTP_TIMEOUT_MS = 4000;

// A server may also reject this sender in its reply to RCPT TO: 530 (authentication required), or the enhanced
// status codes 5.1.7 and 5.1.8 (sender address) and 5.7.x (policy, such as a denied relay).
const SENDER_REJECTION_PATTERN = /^(530|\d{3}[ -]5\.(1\.[78]|7\.\d+))\b/;

const refusedRecipientSchema = z.object({
  code: z.literal('EENVELOPE'),
  command: z.literal('RCPT TO'),
  permanent: z.literal(true),
  response: z.string().refine((response) => !SENDER_REJECTION_PATTERN.test(response)),
});

const refusedContentSchema = z.object({ code: z.literal('EMESSAGE'), responseCode: z.number() });

function toMailerError(error: unknown): unknown {
  if (refusedRecipientSchema.safeParse(error).success) {
    return new RecipientRefusedError('the SMTP server permanently refused RCPT TO');
  }
  // nodemailer's message contains the server's reply, which can quote the email and its sign-in code.
  const refusedContent = refusedContentSchema.safeParse(error).data;
  return refusedContent ? new Error(`the SMTP server refused DATA with status ${refusedContent.responseCode}`) : error;
}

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
        throw toMailerError(error);
      }
    },
  };
}
