import { RESPONSE_DEADLINE_DAYS } from '@fach/domain/applications/response-statistics';
import type { Company } from '@fach/domain/companies/company-schemas';
import { formatLocation } from '@fach/domain/regions/regions';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Card } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { CompanyHeader } from './company-header.tsx';
import { useFormatResponseTime } from './use-format-response-time.ts';

export function CompanyOverview({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatResponseTime = useFormatResponseTime();
  const statistics = company.responseStatistics;
  return (
    <Card>
      <CompanyHeader company={company} detail={formatLocation(company, locale)} />
      {company.description !== '' && <Text selectable>{company.description}</Text>}
      {statistics && (
        <ListRow
          icon={MessageSquareReply}
          title={t('companies.responseRate', {
            percent: Math.round(statistics.responseRate * 100),
            dayCount: RESPONSE_DEADLINE_DAYS,
          })}
          subtitle={
            statistics.medianResponseHours === null ? undefined : formatResponseTime(statistics.medianResponseHours)
          }
        />
      )}
    </Card>
  );
}
