import type { Config } from '../../config.ts';

/** Returns the reusable code if `email` belongs to an app store's reviewer, who cannot read its mailbox. */
export function findReviewAccountCode(config: Config, email: string): string | undefined {
  const isReviewAccount = config.REVIEW_ACCOUNT_EMAILS.includes(email) && !config.OPERATOR_EMAILS.includes(email);
  return isReviewAccount ? config.REVIEW_ACCOUNT_CODE : undefined;
}
