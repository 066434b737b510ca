import { createVerificationInputSchema, type Verification } from '@fach/domain/verifications/verification-schemas';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eye from 'lucide-react-native/icons/eye';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useRequestVerificationMutation } from './verification-queries.ts';

const EXPLANATIONS = [
  { name: 'badge', icon: BadgeCheck },
  { name: 'reach', icon: Eye },
  { name: 'process', icon: PhoneCall },
] as const;

export function VerificationForm({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation();
  const { taxId, registerNumber, rejectionReason } = verification;
  const requestVerification = useRequestVerificationMutation();
  const form = useSchemaForm(createVerificationInputSchema(taxId), { registerNumber: registerNumber ?? '' });

  return (
    <FormScreen
      title={t('verifications.title')}
      submitLabel={t('verifications.request')}
      form={form}
      onSubmit={requestVerification.mutateAsync}
    >
      {rejectionReason && <Notice tone="warning" message={t('verifications.rejection', { reason: rejectionReason })} />}
      <ListCard>
        {EXPLANATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`verifications.${name}.title`)}
            subtitle={t(`verifications.${name}.text`)}
          />
        ))}
      </ListCard>
      <TextField
        control={form.control}
        name="registerNumber"
        label={t('verifications.registerNumber')}
        hint={taxId ? t('verifications.hintWithTaxId', { taxId }) : t('verifications.hintWithoutTaxId')}
        isOptional={taxId !== null}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </FormScreen>
  );
}
