import { formatDate } from '@fach/domain/dates/date-formats';
import type { Offer, OfferSummary } from '@fach/domain/offers/offer-schemas';
import { formatLocation } from '@fach/domain/regions/regions';
import { getTradeLabel } from '@fach/domain/trades/trades';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatAge } from '../../i18n/use-format-age.ts';
import { useLocale } from '../../i18n/use-locale.ts';
import { Card } from '../../ui/card.tsx';
import { Fact } from '../../ui/fact.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';

/** The top of the offer detail. It renders from a list's summary, and adds the other facts once they have loaded. */
export function OfferOverview({ offer }: { offer: OfferSummary & Partial<Offer> }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatAge = useFormatAge();
  return (
    <>
      <Column gap={4}>
        <Text role="heading" variant="title" selectable>
          {offer.title}
        </Text>
        <Text variant="detail" color="textMuted">
          {getTradeLabel(offer.trade, locale)} · {formatLocation(offer, locale)}
        </Text>
      </Column>
      {offer.status === 'closed' && <Notice tone="warning" message={t('offers.closedNotice')} />}
      <Card>
        {offer.payText && <Text variant="title">{offer.payText}</Text>}
        <Row isWrapping gap={12} align="flex-start">
          <Fact icon={FileText} label={t('offers.fields.type')} value={t(`offers.types.${offer.type}`)} />
          {offer.startDate && (
            <Fact icon={Calendar} label={t('offers.fields.startDate')} value={formatDate(offer.startDate, locale)} />
          )}
        </Row>
      </Card>
      <Card>
        <CompanyHeader company={offer.company} detail={t('offers.published', { age: formatAge(offer.publishedAt) })} />
      </Card>
    </>
  );
}
