import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SettingsButton } from '../accounts/settings-button.tsx';
import { CandidateOverview } from '../candidates/candidate-overview.tsx';
import { CompletionPrompt } from './completion-prompt.tsx';
import { useProfileQuery } from './profile-queries.ts';
import { SkillsSection } from './skills-section.tsx';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const profileQuery = useProfileQuery();

  function openForm(): void {
    router.navigate('/profile/edit');
  }

  return (
    <TabScreen title={t('common.tabs.profile')} actions={<SettingsButton />}>
      <ScrollContent onRefresh={profileQuery.refetch}>
        <QueryView query={profileQuery}>
          {(profile) => (
            <>
              {profile.displayName !== null && (
                <Card
                  cornerAction={
                    <IconButton
                      icon={Pencil}
                      color="textMuted"
                      label={t('profiles.edit')}
                      requiresConnection
                      onPress={openForm}
                    />
                  }
                >
                  <CandidateOverview candidate={profile} hasCornerAction />
                </Card>
              )}
              {profile.missingFields.length > 0 && (
                <CompletionPrompt missingFields={profile.missingFields} onComplete={openForm} />
              )}
              <ListCard>
                <ListRow
                  icon={profile.visibleInSearch ? Eye : EyeOff}
                  title={t(profile.visibleInSearch ? 'profiles.visibility.visible' : 'profiles.visibility.hidden')}
                  onPress={openForm}
                />
                <ListRow icon={Phone} title={profile.phone ?? t('profiles.addPhone')} onPress={openForm} />
              </ListCard>
              <SkillsSection skills={profile.skills} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </TabScreen>
  );
}
