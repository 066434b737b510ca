export interface Email {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

/** The mail server permanently refused the recipient's address, so a retry cannot succeed. */
export class RecipientRefusedError extends Error {}

export interface Mailer {
  /** Resolves once the mail server has accepted `email`. */
  sendEmail: (email: Email) => Promise<void>;
}
