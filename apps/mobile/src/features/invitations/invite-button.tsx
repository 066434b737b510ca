import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { InviteSheet } from './invite-sheet.tsx';

export function InviteButton({ candidateId }: { candidateId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="accent"
        label={t('invitations.inviteToApply')}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InviteSheet candidateId={candidateId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
