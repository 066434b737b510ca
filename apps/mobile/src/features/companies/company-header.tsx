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
  isMuted?: boolean;
  hasCornerAction?: boolean;
}

export function CompanyHeader({ company, offerTitle, detail, ...headerProps }: CompanyHeaderProps): ReactNode {
  const { t } = useTranslation();
  const name = company.name ?? t('common.deletedAccount');
  const avatar = <Avatar name={company.name} shape="square" imageUrl={company.logoUrl} />;
  const verifiedIcon = company.isVerified && (
    <View accessible role="img" aria-label={t('companies.verified')}>
      <Icon source={BadgeCheck} color="info" size={16} />
    </View>
  );

  return offerTitle === undefined ? (
    <CardHeader {...headerProps} avatar={avatar} title={name} titleIcon={verifiedIcon} subtitle={detail} />
  ) : (
    <CardHeader {...headerProps} avatar={avatar} title={offerTitle} subtitle={name} subtitleIcon={verifiedIcon} />
  );
}
