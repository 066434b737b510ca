import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { OfferCard } from '../offers/offer-card.tsx';
import { useCompanyOffersQuery } from '../offers/offer-queries.ts';
import { SafetyMenu } from '../reports/safety-menu.tsx';
import { CompanyOverview } from './company-overview.tsx';
import { useCompanyQuery } from './company-queries.ts';

/** A company's public page. */
export function CompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const companyId = useIdParameter();
  const companyQuery = useCompanyQuery(companyId);
  const offersQuery = useCompanyOffersQuery(companyId);
  const company = companyQuery.data;

  return (
    <Screen
      title={t('companies.about')}
      actions={company && <SafetyMenu target={{ targetType: 'company', targetId: companyId }} user={company} />}
    >
      {company ? (
        <PagedList
          query={offersQuery}
          header={
            <>
              <CompanyOverview company={company} />
              <Text role="heading" variant="heading">
                {t('companies.openOffers')}
              </Text>
            </>
          }
          renderItem={(offer) => <OfferCard offer={offer} />}
          emptyState={<EmptyState icon={Briefcase} title={t('offers.empty.open.title')} />}
        />
      ) : (
        <ScrollContent>
          <QueryView query={companyQuery}>{() => null}</QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
