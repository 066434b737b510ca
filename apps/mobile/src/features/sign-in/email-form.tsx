import { challengeInputSchema } from '@fach/domain/sign-in/sign-in-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../ui/forms/form-layout.tsx';
import { EMAIL_INPUT_PROPS, TextField } from '../../ui/forms/text-field.tsx';
import { useFormSubmission } from '../../ui/forms/use-form-submission.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Text } from '../../ui/text.tsx';

const emailFormSchema = challengeInputSchema.pick({ email: true });

interface EmailFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(emailFormSchema, { email: initialEmail });
  const submission = useFormSubmission(form, ({ email }) => onSubmit(email));
  return (
    <FormLayout title={t('signIn.title')} submitLabel={t('signIn.sendCode')} submission={submission}>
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
    </FormLayout>
  );
}
