import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Notice } from '../../ui/notice.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { ApplyButton } from '../applications/apply-button.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { OfferOverview } from './offer-overview.tsx';
import { useOfferQuery } from './offer-queries.ts';
import { OfferTextSection } from './offer-text-section.tsx';

export function OfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, summary } = useOfferQuery(useIdParameter());
  const isCompany = useSession()?.user.role === 'company';

  return (
    <Screen
      title=""
      footer={summary && !isCompany && <ApplyButton offer={summary} applicationId={query.data?.application?.id} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {summary && <OfferOverview offer={summary} />}
        <QueryView query={query}>
          {(offer) => (
            <>
              <OfferTextSection title={t('offers.fields.description')} text={offer.description} />
              <OfferTextSection title={t('offers.fields.requirements')} text={offer.requirements} />
              <Notice icon={ShieldCheck} message={t('common.disclaimer')} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
