import { useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatAge } from '../../i18n/use-format-age.ts';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { ApplyButton } from '../applications/apply-button.tsx';
import { useOfferCompanyQuery } from '../companies/company-queries.ts';
import { SafetyMenu } from '../reports/safety-menu.tsx';
import { SaveOfferButton } from '../saved-offers/save-offer-button.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { OfferOverview } from './offer-overview.tsx';
import { type PartialOffer, useOfferQuery } from './offer-queries.ts';
import { OfferTextSection } from './offer-text-section.tsx';
import { ShareOfferButton } from './share-offer-button.tsx';

const distanceParameterSchema = z.coerce.number().nonnegative().optional().catch(undefined);

function HeaderActions({ offer }: { offer: PartialOffer }): ReactNode {
  return (
    <>
      {offer.status === 'open' && <ShareOfferButton offer={offer} />}
      <SafetyMenu target={{ targetType: 'offer', targetId: offer.id }} user={offer.company} />
    </>
  );
}

function FooterActions({ offer }: { offer: PartialOffer }): ReactNode {
  return (
    <Row align="flex-start">
      <SaveOfferButton offer={offer} isOutlined />
      <Column isFlexible>
        <ApplyButton offer={offer} applicationId={offer.application?.id} />
      </Column>
    </Row>
  );
}

export function OfferScreen(): ReactNode {
  const { t } = useTranslation();
  const formatAge = useFormatAge();
  const offerId = useIdParameter();
  const { query, summary } = useOfferQuery(offerId);
  const responseStatistics = useOfferCompanyQuery(offerId).data?.responseStatistics ?? null;
  const distanceKm = distanceParameterSchema.parse(useLocalSearchParams().distanceKm);
  const isCompany = useSession()?.user.role === 'company';

  return (
    <Screen
      title=""
      actions={summary && <HeaderActions offer={summary} />}
      footer={summary && !isCompany && <FooterActions offer={summary} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {summary && <OfferOverview offer={summary} responseStatistics={responseStatistics} distanceKm={distanceKm} />}
        <QueryView query={query}>
          {(offer) => (
            <>
              <Notice tone="warning" icon={ShieldAlert} message={t('offers.fraudWarning')} />
              <OfferTextSection title={t('offers.fields.description')} text={offer.description} />
              <OfferTextSection title={t('offers.fields.requirements')} text={offer.requirements} />
              <Text variant="detail" color="textMuted">
                {t('offers.published', { age: formatAge(offer.publishedAt) })}
              </Text>
              <Notice icon={ShieldCheck} message={t('common.disclaimer')} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
