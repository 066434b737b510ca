import type { BulkStatusResult, BulkStatusUpdate } from '@fach/domain/applications/application-schemas';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useBulkStatusMutation } from './application-mutations.ts';
import { RejectionSheet } from './rejection-sheet.tsx';

function formatBulkResult(
  { items }: BulkStatusResult,
  requestedStatus: BulkStatusUpdate['status'],
  t: TFunction,
): string {
  const changedCount = items.filter(({ status }) => status === requestedStatus).length;
  const withdrawnCount = items.filter(({ status }) => status === 'withdrawn').length;
  const decidedCount = items.length - changedCount - withdrawnCount;
  return [
    changedCount > 0 && t(`applications.bulkResult.${requestedStatus}`, { number: changedCount }),
    withdrawnCount > 0 && t('applications.bulkResult.withdrawn', { number: withdrawnCount }),
    decidedCount > 0 && t('applications.bulkResult.decided', { number: decidedCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

interface BulkActionsProps {
  applicationIds: string[];
  onSelectAll: () => void;
  onDone: () => void;
}

export function BulkActions({ applicationIds, onSelectAll, onDone }: BulkActionsProps): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const bulkMutation = useBulkStatusMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const buttonProps = {
    isFlexible: true,
    requiresConnection: true,
    disabled: applicationIds.length === 0 || bulkMutation.isPending,
  };

  function changeStatuses(update: Omit<BulkStatusUpdate, 'applicationIds'>): void {
    bulkMutation.mutate(
      { ...update, applicationIds },
      {
        onSuccess: (result) => {
          showToast('success', formatBulkResult(result, update.status, t));
          onDone();
        },
        onError: showError,
      },
    );
  }

  return (
    <>
      <Row justify="space-between" style={{ marginVertical: -8 }}>
        <Text variant="bodyStrong" aria-live="polite">
          {t('applications.selected', { number: applicationIds.length })}
        </Text>
        <Button variant="link" label={t('applications.selectAll')} onPress={onSelectAll} />
      </Row>
      <Row isWrapping>
        <Button {...buttonProps} label={t('applications.actions.rejected')} onPress={() => setIsRejecting(true)} />
        <Button
          {...buttonProps}
          variant="primary"
          label={t('applications.actions.shortlisted')}
          onPress={() => changeStatuses({ status: 'shortlisted' })}
        />
      </Row>
      {isRejecting && (
        <RejectionSheet
          applicationCount={applicationIds.length}
          onReject={(rejectionReason) => changeStatuses({ status: 'rejected', rejectionReason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
