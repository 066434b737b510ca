import type { Profile } from '@fach/domain/profiles/profile-schemas';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { CandidateOverview } from '../candidates/candidate-overview.tsx';
import { OwnCvControls } from '../cv/own-cv-controls.tsx';
import { CompletionPrompt } from './completion-prompt.tsx';
import { NextStepPrompt } from './next-step-prompt.tsx';
import { VisibilityCard } from './visibility-card.tsx';

/** The top of the Profile tab. */
export function ProfileSummary({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  function openForm(): void {
    router.navigate('/profile/edit');
  }

  if (profile.missingFields.length > 0) {
    return <CompletionPrompt missingFields={profile.missingFields} onComplete={openForm} />;
  }
  return (
    <>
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
        <OwnCvControls />
      </Card>
      <VisibilityCard profile={profile} />
      <NextStepPrompt profile={profile} />
    </>
  );
}
