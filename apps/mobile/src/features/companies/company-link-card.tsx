import type { ResponseStatistics } from '@fach/domain/applications/response-statistics';
import type { CompanySummary } from '@fach/domain/companies/company-schemas';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { CompanyHeader } from './company-header.tsx';
import { useFormatResponseTime } from './use-format-response-time.ts';

// The card has no room for the rate, and "usually responds" would be untrue below this one.
const MIN_USUAL_RESPONSE_RATE = 0.5;

interface CompanyLinkCardProps {
  company: CompanySummary;
  statistics: ResponseStatistics | null;
}

function ExistingCompanyCard({ company, statistics }: CompanyLinkCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const formatResponseTime = useFormatResponseTime();
  const responseHours =
    statistics && statistics.responseRate >= MIN_USUAL_RESPONSE_RATE ? statistics.medianResponseHours : null;

  return (
    <Card onPress={() => router.navigate(`/companies/${company.id}`)}>
      <Row>
        <Column isFlexible>
          <CompanyHeader
            company={company}
            detail={responseHours === null ? t('companies.about') : formatResponseTime(responseHours)}
          />
        </Column>
        <Icon source={ChevronRight} color="textMuted" size={20} />
      </Row>
    </Card>
  );
}

/** Opens the company's page. A deleted company has none. */
export function CompanyLinkCard({ company, statistics }: CompanyLinkCardProps): ReactNode {
  return company.name === null ? (
    <Card>
      <CompanyHeader company={company} />
    </Card>
  ) : (
    <ExistingCompanyCard company={company} statistics={statistics} />
  );
}
