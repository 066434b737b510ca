import type { User } from '@fach/domain/accounts/account-schemas';
import type { Config } from '../../config.ts';
import type { Email } from '../../ports/mailer.ts';
import { EMAIL_DIGEST_TEXTS } from './email-digest-texts.ts';
import { formatNotification, type NotificationDetails } from './format-notification.ts';
import { createUnsubscribeUrl } from './unsubscribe-links.ts';

const MAX_LISTED_COUNT = 20;

export function buildDigestEmail(
  config: Config,
  { id, email, locale }: Pick<User, 'id' | 'email' | 'locale'>,
  notifications: NotificationDetails[],
): Email {
  const texts = EMAIL_DIGEST_TEXTS[locale];
  const unsubscribeUrl = createUnsubscribeUrl(config, id, locale);
  const paragraphs = notifications.slice(0, MAX_LISTED_COUNT).map((notification) => {
    const { title, body } = formatNotification(notification, locale);
    return `${title}\n${body}`;
  });
  if (notifications.length > MAX_LISTED_COUNT) {
    paragraphs.push(`${texts.omittedCount}: ${notifications.length - MAX_LISTED_COUNT}`);
  }

  return {
    to: email,
    subject: `${texts.subject}: ${notifications.length}`,
    text: [...paragraphs, texts.openApp, `${texts.unsubscribe}:\n${unsubscribeUrl}\n`].join('\n\n'),
    // RFC 8058: a mail client shows its own button, which posts to the URL.
    headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}
