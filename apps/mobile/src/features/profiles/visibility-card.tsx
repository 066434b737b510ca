import type { Profile } from '@fach/domain/profiles/profile-schemas';
import { getVisibility } from '@fach/domain/profiles/profile-visibility';
import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';

export function VisibilityCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const count = profile.weeklyViewerCount;
  return (
    <ListCard>
      <ListRow
        icon={profile.visibleInSearch ? Eye : EyeOff}
        title={t(`profiles.visibility.${getVisibility(profile)}.status`)}
        subtitle={count > 0 ? t('profiles.views.weeklyCount', { count }) : t('profiles.views.title')}
        onPress={() => router.navigate('/profile/visibility')}
      />
    </ListCard>
  );
}
