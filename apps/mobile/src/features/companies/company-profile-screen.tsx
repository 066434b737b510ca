import type { CompanyProfile } from '@fach/domain/companies/company-schemas';
import { formatLocation } from '@fach/domain/regions/regions';
import type { Verification } from '@fach/domain/verifications/verification-schemas';
import { useRouter } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { SettingsButton } from '../accounts/settings-button.tsx';
import { LogoRow } from '../logos/logo-row.tsx';
import { useVerificationQuery } from '../verifications/verification-queries.ts';
import { VerificationRow } from '../verifications/verification-row.tsx';
import { CompanyHeader } from './company-header.tsx';
import { useCompanyProfileQuery } from './company-queries.ts';
import { CompanySetupPrompt } from './company-setup-prompt.tsx';

interface CompanyProfileCardsProps {
  profile: CompanyProfile;
  verification: Verification | undefined;
}

function CompanyProfileCards({ profile, verification }: CompanyProfileCardsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  return (
    <>
      <Card
        cornerAction={
          <IconButton
            icon={Pencil}
            color="textMuted"
            label={t('companies.edit')}
            requiresConnection
            onPress={() => router.navigate('/company/edit')}
          />
        }
      >
        <CompanyHeader company={profile} detail={formatLocation(profile, locale)} hasCornerAction />
        {profile.description !== '' && <Text selectable>{profile.description}</Text>}
      </Card>
      <ListCard>
        <LogoRow company={profile} />
        <VerificationRow status={verification?.status} />
      </ListCard>
      <ListCard>
        <ListRow icon={Mail} title={t('companies.fields.contactEmail')} subtitle={profile.contactEmail} />
        {profile.contactPhone && (
          <ListRow icon={Phone} title={t('companies.fields.contactPhone')} subtitle={profile.contactPhone} />
        )}
        {profile.taxId && <ListRow icon={Hash} title={t('companies.fields.taxId')} subtitle={profile.taxId} />}
      </ListCard>
    </>
  );
}

export function CompanyProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useCompanyProfileQuery();
  const verificationQuery = useVerificationQuery();
  return (
    <TabScreen title={t('common.tabs.company')} actions={<SettingsButton />}>
      <ScrollContent onRefresh={() => Promise.all([profileQuery.refetch(), verificationQuery.refetch()])}>
        <QueryView query={profileQuery}>
          {(profile) =>
            profile ? (
              <CompanyProfileCards profile={profile} verification={verificationQuery.data} />
            ) : (
              <CompanySetupPrompt />
            )
          }
        </QueryView>
      </ScrollContent>
    </TabScreen>
  );
}
