import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../ui/picker-sheet.tsx';
import { useProfileQuery } from '../profiles/profile-queries.ts';
import { useQualificationsQuery } from './qualification-queries.ts';
import { useQualificationOptions } from './use-qualification-options.ts';

/** A sheet in which the tradesperson chooses a qualification. The choice opens its form. */
export function QualificationPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const options = useQualificationOptions(useProfileQuery().data?.trades);
  const heldCodes = useQualificationsQuery().data?.items.map((qualification) => qualification.code) ?? [];
  return (
    <PickerSheet
      title={t('qualifications.add')}
      options={options}
      selectedValues={heldCodes}
      onChange={([code]) => router.push({ pathname: '/qualifications/[code]', params: { code } })}
      onClose={onClose}
    />
  );
}
