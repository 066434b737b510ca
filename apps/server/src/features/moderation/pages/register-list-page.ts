import type { Locale } from '@fach/domain/locales/locales';
import { type Page, pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import { html } from 'hono/html';
import { z } from 'zod';
import type { ApiServer } from '../../../http/api-server.ts';
import { getPageLocale } from '../../../pages/get-page-locale.ts';
import { type Html, renderNotice } from '../../../pages/html.ts';
import { sendPage } from '../../../pages/send-page.ts';
import { addOperatorNavigation } from './operator-layout.ts';
import { OPERATOR_TEXTS, type OperatorTexts } from './operator-texts.ts';

/** A decision redirects to a list with `saved` set. */
const listQuerySchema = pageQuerySchema.extend({ saved: z.stringbool().default(false) });

interface ListPage<Item> {
  path: string;
  section: keyof OperatorTexts['sections'];
  listItems: (cursor: string | undefined) => Promise<Page<Item>>;
  renderItem: (item: Item, locale: Locale) => Html;
}

export function registerListPage<Item>(
  pages: ApiServer,
  { path, section, listItems, renderItem }: ListPage<Item>,
): void {
  pages.get(path, {
    config: { access: 'public' },
    schema: { querystring: listQuerySchema },
    handler: async (request, reply) => {
      const locale = getPageLocale(request);
      const texts = OPERATOR_TEXTS[locale];
      const { items, nextCursor } = await listItems(request.query.cursor);
      const content = html`
        ${request.query.saved && renderNotice('success', texts.saved)}
        ${items.length === 0 && html`<p class="card">${texts.emptyList}</p>`}
        ${items.map((item) => renderItem(item, locale))}
        ${nextCursor && html`<nav><a href="?cursor=${nextCursor}">${texts.olderItems}</a></nav>`}
      `;
      return sendPage(reply, addOperatorNavigation(reply, { locale, title: texts.sections[section], content }));
    },
  });
}
