import { MARKET_TIME_ZONE } from '@fach/domain/dates/dates';
import { LANGUAGE_TAGS, type Locale } from '@fach/domain/locales/locales';
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import { DateTime } from 'luxon';
import type { Html } from '../../../pages/html.ts';
import type { WebPage } from '../../../pages/send-page.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';

const SECTION_PATHS = [
  ['reports', '/moderation'],
  ['verifications', '/moderation/verifications'],
  ['suspendedAccounts', '/moderation/accounts'],
  ['search', '/moderation/search'],
  ['log', '/moderation/log'],
] as const;

export function renderCsrfField(reply: FastifyReply): Html {
  return html`<input type="hidden" name="_csrf" value="${reply.generateCsrf()}" />`;
}

export function formatMarketTime(timestamp: string, locale: Locale): string {
  const time = DateTime.fromISO(timestamp, { zone: MARKET_TIME_ZONE, locale: LANGUAGE_TAGS[locale] });
  return time.toLocaleString(DateTime.DATETIME_MED);
}

/** Adds the links to the sections, and the sign-out button. */
export function addOperatorNavigation(reply: FastifyReply, page: WebPage): WebPage {
  const texts = OPERATOR_TEXTS[page.locale];
  const content = html`
    <nav>${SECTION_PATHS.map(([name, path]) => html`<a href="${path}">${texts.sections[name]}</a>`)}</nav>
    ${page.content}
    <form method="post" action="/moderation/sign-out">
      ${renderCsrfField(reply)}
      <button class="secondary">${texts.signOut}</button>
    </form>
  `;
  return { ...page, content };
}
