import type { Profile } from '@fach/domain/profiles/profile-schemas';
import { findNextProfileStep, type ProfileStep } from '@fach/domain/profiles/profile-steps';
import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useDocumentsQuery } from '../documents/document-queries.ts';
import { useEntriesQuery } from '../entries/entry-queries.ts';
import { useOpenEntryForm } from '../entries/use-open-entry-form.ts';
import { QualificationPicker } from '../qualifications/qualification-picker.tsx';
import { useQualificationsQuery } from '../qualifications/qualification-queries.ts';

/** Returns no step until every part of the profile has loaded. */
function useNextProfileStep(profile: Profile, skippedSteps: ProfileStep[]): ProfileStep | undefined {
  const experience = useEntriesQuery('experience').data;
  const education = useEntriesQuery('education').data;
  const qualifications = useQualificationsQuery().data?.items;
  const documents = useDocumentsQuery().data;
  if (!experience || !education || !qualifications || !documents) {
    return undefined;
  }
  return findNextProfileStep({ ...profile, experience, education, qualifications, documents }, skippedSteps);
}

export function NextStepPrompt({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openEntryForm = useOpenEntryForm();
  const [skippedSteps, setSkippedSteps] = useState<ProfileStep[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const step = useNextProfileStep(profile, skippedSteps);
  if (!step) {
    return null;
  }

  const stepActions: Record<ProfileStep, () => void> = {
    phone: () => router.navigate('/profile/edit'),
    experience: () => openEntryForm('experience'),
    qualifications: () => setIsPickerOpen(true),
    documents: () => router.navigate('/documents/new'),
    languages: () => router.navigate('/profile/languages'),
    education: () => openEntryForm('education'),
  };

  return (
    <Card
      cornerAction={
        <IconButton
          icon={X}
          color="textMuted"
          label={t('profiles.nextStep.skip')}
          onPress={() => setSkippedSteps([...skippedSteps, step])}
        />
      }
    >
      <Text role="heading" variant="heading">
        {t('profiles.nextStep.title')}
      </Text>
      <Text color="textMuted">{t(`profiles.nextStep.${step}.reason`)}</Text>
      <Button
        variant="primary"
        label={t(`profiles.nextStep.${step}.action`)}
        requiresConnection
        onPress={stepActions[step]}
      />
      {isPickerOpen && <QualificationPicker onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
