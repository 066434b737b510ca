import { type RejectionReason, rejectionReasonSchema } from '@fach/domain/applications/application-status';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Field } from '../../ui/forms/field.tsx';
import { Column } from '../../ui/layout.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

interface RejectionSheetProps {
  applicationCount: number;
  onReject: (reason: RejectionReason | null) => void;
  onClose: () => void;
}

/** Confirms a rejection and takes its optional reason. */
export function RejectionSheet({ applicationCount, onReject, onClose }: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<RejectionReason | null>(null);

  function confirmRejection(): void {
    onClose();
    onReject(selectedReason);
  }

  return (
    <Sheet
      title={t('applications.rejection.title', { count: applicationCount })}
      footer={
        <Button
          variant="danger"
          label={t('applications.rejection.confirm')}
          requiresConnection
          onPress={confirmRejection}
        />
      }
      onClose={onClose}
    >
      <ScrollContent>
        <Text>{t('applications.rejection.message')}</Text>
        <Field label={t('applications.rejection.reason')}>
          <Column role="radiogroup">
            {[null, ...rejectionReasonSchema.options].map((reason) => (
              <OptionRow
                key={reason}
                role="radio"
                label={reason ? t(`applications.rejectionReasons.${reason}`) : t('applications.rejection.noReason')}
                isChecked={reason === selectedReason}
                onPress={() => setSelectedReason(reason)}
              />
            ))}
          </Column>
        </Field>
      </ScrollContent>
    </Sheet>
  );
}
