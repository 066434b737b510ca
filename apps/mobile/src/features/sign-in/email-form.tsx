import { challengeInputSchema } from '@fach/domain/sign-in/sign-in-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../ui/forms/form-layout.tsx';
import { EMAIL_INPUT_PROPS, TextField } from '../../ui/forms/text-field.tsx';
import { useFormSubmission } from '../../ui/forms/use-form-submission.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { TermsNotice } from '../legal/terms-notice.tsx';

const emailFormSchema = challengeInputSchema.pick({ email: true });

interface EmailFormProps {
  initialEmail: string;
  /** Says why the user has to sign in. */
  notice?: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, notice, onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(emailFormSchema, { email: initialEmail });
  const submission = useFormSubmission(form, ({ email }) => onSubmit(email));
  return (
    <FormLayout title={t('signIn.title')} submitLabel={t('signIn.sendCode')} submission={submission}>
      {notice && <Notice message={notice} />}
      <Text color="textMuted">{t('signIn.emailIntroduction')}</Text>
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <TermsNotice />
    </FormLayout>
  );
}
