import type { BlockedUser } from '@fach/domain/blocks/block-schemas';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/use-api-query.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { BlockedUserCard } from './blocked-user-card.tsx';

export function BlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const isCompany = useSession()?.user.role === 'company';
  const emptyMessage = t(isCompany ? 'blocks.empty.candidates' : 'blocks.empty.companies');
  return (
    <Screen title={t('blocks.title')}>
      <PagedList
        query={usePagedQuery<BlockedUser>('blocks', '/blocks')}
        renderItem={(user) => <BlockedUserCard user={user} />}
        emptyState={<EmptyState icon={Ban} title={t('blocks.empty.title')} message={emptyMessage} />}
      />
    </Screen>
  );
}
