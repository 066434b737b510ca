import { formatTimestamp } from '@fach/domain/dates/date-formats';
import type { ProfileView } from '@fach/domain/profile-views/profile-view-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Card } from '../../ui/card.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';
import { SafetyMenu } from '../reports/safety-menu.tsx';

export function ProfileViewCard({ view }: { view: ProfileView }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  const hasCompanyProfile = view.company.name !== null;
  const company = { ...view.company, name: view.company.name ?? t('profiles.views.unnamedCompany') };
  const resourceLabel = view.documentTitle ?? t(`profiles.views.resources.${view.resource}`);
  return (
    <Card
      onPress={hasCompanyProfile ? () => router.navigate(`/companies/${company.id}`) : undefined}
      cornerAction={<SafetyMenu target={{ targetType: 'company', targetId: company.id }} user={company} />}
    >
      <CompanyHeader
        company={company}
        detail={`${resourceLabel} · ${formatTimestamp(view.viewedAt, locale)}`}
        hasCornerAction
      />
    </Card>
  );
}
