import { LANGUAGE_TAGS, type Locale } from '@fach/domain/locales/locales';
import type { MessageContent } from '@fach/domain/messages/message-schemas';
import type { TemplateOption } from '@fach/domain/messages/message-templates';
import { formatPay } from '@fach/domain/offers/pay-formats';
import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

function formatDateWithWeekday(date: string, locale: Locale): string {
  return DateTime.fromISO(date, { locale: LANGUAGE_TAGS[locale] }).toLocaleString(DateTime.DATE_HUGE);
}

/** Returns free text as it was typed, and a template in the reader's language. */
export function formatMessage(content: MessageContent, t: TFunction, locale: Locale): string {
  if (!content.template) {
    return content.text;
  }
  const { template, parameters } = content;
  switch (template) {
    case 'propose_call':
    case 'confirm_call':
      return t(`messages.templates.${template}`, {
        date: formatDateWithWeekday(parameters.date, locale),
        time: parameters.time,
      });
    case 'propose_start_date':
    case 'confirm_start_date':
      return t(`messages.templates.${template}`, { date: formatDateWithWeekday(parameters.date, locale) });
    case 'request_document':
      return t('messages.templates.request_document', {
        name: getQualificationLabel(parameters.qualification, locale),
      });
    case 'reply_document':
      return t(`messages.templates.reply_document.${parameters.choice}`, {
        name: getQualificationLabel(parameters.qualification, locale),
      });
    case 'reply_pay':
    case 'reply_expected_pay':
      return t(`messages.templates.${template}`, { pay: formatPay(parameters, locale) });
    case 'reply_accommodation':
      return t(`messages.templates.reply_accommodation.${parameters.choice}`);
    case 'reply_room_occupancy':
      return t(`messages.templates.reply_room_occupancy.${parameters.choice}`);
    case 'reply_transport':
      return t(`messages.templates.reply_transport.${parameters.choice}`);
    case 'reply_tools':
      return t(`messages.templates.reply_tools.${parameters.choice}`);
    default:
      return t(`messages.templates.${template}`);
  }
}

export function getReplyLabel(
  { template, parameters }: TemplateOption,
  questionTemplate: string | null,
  t: TFunction,
): string {
  if (parameters === null) {
    return template === questionTemplate ? t('messages.replies.anotherTime') : t(`messages.forms.${template}`);
  }
  return 'choice' in parameters ? t(`messages.replies.${parameters.choice}`) : t('messages.replies.confirm');
}
