import type { CompanySummary } from '@fach/domain/companies/company-schemas';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { CardHeader } from '../../ui/card-header.tsx';
import { Icon } from '../../ui/icon.tsx';

interface CompanyHeaderProps {
  company: CompanySummary;
  /** Stands above the company's name. */
  offerTitle?: string;
  /** Stands under the company's name, if there is no `offerTitle`. */
  detail?: string;
  hasCornerAction?: boolean;
}

export function CompanyHeader({ company, offerTitle, detail, hasCornerAction }: CompanyHeaderProps): ReactNode {
  const { t } = useTranslation();
  const name = company.name ?? t('common.deletedAccount');
  return (
    <CardHeader
      avatar={<Avatar name={company.name} shape="square" imageUrl={company.logoUrl} />}
      title={offerTitle ?? name}
      subtitle={offerTitle === undefined ? detail : name}
      subtitleIcon={
        company.isVerified && (
          <View accessible role="img" aria-label={t('companies.verified')}>
            <Icon source={BadgeCheck} color="info" size={16} />
          </View>
        )
      }
      hasCornerAction={hasCornerAction}
    />
  );
}
