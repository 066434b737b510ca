import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services.ts';
import { QueryView } from '../../ui/query-view.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SettingsButton } from '../accounts/settings-button.tsx';
import { useCvQuery } from '../cv/cv-queries.ts';
import { DocumentsSection } from '../documents/documents-section.tsx';
import { OwnEntriesSection } from '../entries/own-entries-section.tsx';
import { OwnQualificationsSection } from '../qualifications/own-qualifications-section.tsx';
import { LanguagesSection } from './languages-section.tsx';
import { useProfileQuery } from './profile-queries.ts';
import { ProfileSummary } from './profile-summary.tsx';
import { SkillsSection } from './skills-section.tsx';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { queryClient } = useServices();
  const profileQuery = useProfileQuery();
  // The CV controls mount after the profile has loaded, and their request must not wait for that.
  useCvQuery();

  return (
    <TabScreen title={t('common.tabs.profile')} actions={<SettingsButton />}>
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <QueryView query={profileQuery}>{(profile) => <ProfileSummary profile={profile} />}</QueryView>
        <OwnQualificationsSection />
        <OwnEntriesSection kind="experience" />
        <OwnEntriesSection kind="education" />
        <DocumentsSection />
        {profileQuery.data && (
          <>
            <LanguagesSection profile={profileQuery.data} onEdit={() => router.navigate('/profile/languages')} />
            <SkillsSection skills={profileQuery.data.skills} />
          </>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
