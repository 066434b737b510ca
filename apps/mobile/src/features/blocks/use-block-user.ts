import type { BlockedUser } from '@fach/domain/blocks/block-schemas';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../ui/toast.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useBlockMutation } from './use-block-mutation.ts';

export type BlockTarget = Pick<BlockedUser, 'id' | 'name'>;

/** Returns a function that asks for confirmation and then starts the block. It resolves once the user has answered. */
export function useBlockUser(): (user: BlockTarget) => Promise<void> {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const isCompany = useSession()?.user.role === 'company';

  const blockMutation = useBlockMutation(() => {
    // Any screen of the stack may show the blocked user, so all of them close.
    if (router.canDismiss()) {
      router.dismissAll();
    } else {
      router.replace('/');
    }
    showToast('success', t('blocks.blockedToast'));
  });

  return async ({ id, name }) => {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.confirmation.title', { name }),
      message: t(isCompany ? 'blocks.confirmation.candidate' : 'blocks.confirmation.company'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockMutation.mutate({ userId: id, isBlocked: true });
    }
  };
}
