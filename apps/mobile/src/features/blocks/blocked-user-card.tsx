import type { BlockedUser } from '@fach/domain/blocks/block-schemas';
import { formatTimestamp } from '@fach/domain/dates/date-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { CardHeader } from '../../ui/card-header.tsx';
import { Card } from '../../ui/card.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useBlockMutation } from './use-block-mutation.ts';

export function BlockedUserCard({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const requestConfirmation = useConfirmation();
  const blockMutation = useBlockMutation(() => showToast('success', t('blocks.unblockedToast')));
  const avatarShape = useSession()?.user.role === 'company' ? 'round' : 'square';
  const name = user.name ?? t('blocks.unnamedAccount');

  async function unblockUser(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.unblockConfirmation.title', { name }),
      message: t('blocks.unblockConfirmation.message'),
      confirmLabel: t('blocks.unblock'),
    });
    if (isConfirmed) {
      blockMutation.mutate({ userId: user.id, isBlocked: false });
    }
  }

  return (
    <Card>
      <CardHeader
        avatar={<Avatar name={user.name} shape={avatarShape} />}
        title={name}
        subtitle={t('blocks.blockedAt', { time: formatTimestamp(user.createdAt, locale) })}
      />
      <Button
        label={t('blocks.unblock')}
        requiresConnection
        isLoading={blockMutation.isPending}
        onPress={unblockUser}
      />
    </Card>
  );
}
