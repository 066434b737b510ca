import type { Email, Mailer } from '@fach/server/ports/mailer';

export interface FakeMailer extends Mailer {
  sentEmails: Email[];
  /** While set, `sendEmail` rejects with it. */
  error?: Error;
}

export function createFakeMailer(onEmail?: (email: Email) => void): FakeMailer {
  const mailer: FakeMailer = {
    sentEmails: [],
    sendEmail(email) {
      if (mailer.error) {
        return Promise.reject(mailer.error);
      }
      mailer.sentEmails.push(email);
      onEmail?.(email);
      return Promise.resolve();
    },
  };
  return mailer;
}
