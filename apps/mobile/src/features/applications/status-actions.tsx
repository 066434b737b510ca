import type { Role } from '@fach/domain/accounts/account-schemas';
import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { type ApplicationStatus, getNextStatuses } from '@fach/domain/applications/application-status';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button, type ButtonVariant } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { useChangeStatusMutation } from './application-mutations.ts';
import { RejectionSheet } from './rejection-sheet.tsx';

type TargetStatus = Exclude<ApplicationStatus, 'submitted'>;

const ACTIONS: { status: TargetStatus; variant: ButtonVariant }[] = [
  { status: 'withdrawn', variant: 'danger' },
  { status: 'rejected', variant: 'outline' },
  { status: 'shortlisted', variant: 'primary' },
  { status: 'accepted', variant: 'accent' },
];

interface StatusActionsProps {
  application: ApplicationSummary;
  role: Role;
  excludedStatus?: TargetStatus;
}

/** One button for each status change that `role` may make. A final change asks first. */
export function StatusActions({ application, role, excludedStatus }: StatusActionsProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();
  const statusChange = useChangeStatusMutation(application.id);
  const [isRejecting, setIsRejecting] = useState(false);
  const nextStatuses = getNextStatuses(application.status, role).filter((status) => status !== excludedStatus);

  async function changeStatus(status: TargetStatus): Promise<void> {
    if (status === 'rejected') {
      setIsRejecting(true);
      return;
    }
    const isConfirmed =
      status === 'shortlisted' ||
      (await requestConfirmation({
        title: t(`applications.confirmations.${status}.title`),
        message: t(`applications.confirmations.${status}.message`, { disclaimer: t('common.disclaimer') }),
        confirmLabel: t(`applications.actions.${status}`),
        isDestructive: status !== 'accepted',
      }));
    if (isConfirmed) {
      statusChange.mutate({ status }, { onError: showError });
    }
  }

  return (
    <Row isWrapping>
      {ACTIONS.filter(({ status }) => nextStatuses.includes(status)).map(({ status, variant }) => (
        <Button
          key={status}
          isFlexible
          variant={variant}
          label={t(`applications.actions.${status}`)}
          requiresConnection
          disabled={statusChange.isPending}
          isLoading={statusChange.isPending && statusChange.variables.status === status}
          onPress={() => changeStatus(status)}
        />
      ))}
      {isRejecting && (
        <RejectionSheet
          applicationCount={1}
          onReject={(rejectionReason) =>
            statusChange.mutate({ status: 'rejected', rejectionReason }, { onError: showError })
          }
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
