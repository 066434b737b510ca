import type { ReportTarget } from '@fach/domain/reports/report-schemas';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../ui/action-menu.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { type BlockTarget, useBlockUser } from '../blocks/use-block-user.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useOpenReportForm } from './use-open-report-form.ts';

interface SafetyMenuProps {
  /** What Report refers to. */
  target: ReportTarget;
  /** The account that owns `target`, which Block refers to. Its name is `null` once it is deleted. */
  user: BlockTarget;
}

/** A header button that offers Report and, to a signed-in user, Block. */
export function SafetyMenu({ target, user }: SafetyMenuProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useSession()?.user;
  const openReportForm = useOpenReportForm();
  const blockUser = useBlockUser();
  const [isOpen, setIsOpen] = useState(false);

  if (user.id === viewer?.id || user.name === null) {
    return null;
  }
  const canBlock = viewer?.role === (target.targetType === 'candidate' ? 'company' : 'tradesperson');

  function handleReport(): void {
    setIsOpen(false);
    openReportForm(target);
  }

  async function handleBlock(): Promise<void> {
    // The menu stays open under the confirmation, because iOS can drop an alert while a modal is closing.
    await blockUser(user);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionMenu onClose={() => setIsOpen(false)}>
          <ListRow icon={Flag} title={t(`reports.titles.${target.targetType}`)} onPress={handleReport} />
          {canBlock && (
            <ListRow
              icon={Ban}
              iconColor="danger"
              title={t('blocks.blockUser', { name: user.name })}
              requiresConnection
              onPress={handleBlock}
            />
          )}
        </ActionMenu>
      )}
    </>
  );
}
