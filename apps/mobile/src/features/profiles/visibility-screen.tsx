import type { ProfileView } from '@fach/domain/profile-views/profile-view-schemas';
import type { Profile } from '@fach/domain/profiles/profile-schemas';
import { getVisibility, toVisibilityFields } from '@fach/domain/profiles/profile-visibility';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { ProfileViewCard } from '../profile-views/profile-view-card.tsx';
import { useProfileQuery, useUpdateProfileMutation } from './profile-queries.ts';
import { VisibilityOptions } from './visibility-options.tsx';

function VisibilitySetting({ profile }: { profile: Profile }): ReactNode {
  const showError = useShowError();
  const { mutate, isPending, variables } = useUpdateProfileMutation();
  return (
    <VisibilityOptions
      value={getVisibility(isPending ? { ...profile, ...variables } : profile)}
      requiresConnection
      onChange={(visibility) => mutate(toVisibilityFields(visibility), { onError: showError })}
    />
  );
}

export function VisibilityScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const viewsQuery = usePagedQuery<ProfileView>('profileViews', '/me/profile-views');
  return (
    <Screen title={t('profiles.visibility.title')}>
      <PagedList
        query={viewsQuery}
        header={
          <>
            <QueryView query={profileQuery}>{(profile) => <VisibilitySetting profile={profile} />}</QueryView>
            <Text role="heading" variant="heading" style={{ paddingTop: 8 }}>
              {t('profiles.views.title')}
            </Text>
          </>
        }
        renderItem={(view) => <ProfileViewCard view={view} />}
        emptyState={
          <EmptyState icon={Eye} title={t('profiles.views.empty')} message={t('profiles.views.emptyMessage')} />
        }
      />
    </Screen>
  );
}
