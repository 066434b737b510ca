import {
  type Challenge,
  normalizeSignInCode,
  type SessionInput,
  sessionInputSchema,
} from '@fach/domain/sign-in/sign-in-schemas';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { FormLayout } from '../../ui/forms/form-layout.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useFormSubmission } from '../../ui/forms/use-form-submission.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { TYPOGRAPHY } from '../../ui/theme.ts';
import { ResendButton } from './resend-button.tsx';

interface CodeFormProps {
  email: string;
  challenge: Challenge;
  isResent: boolean;
  onSubmit: (input: SessionInput) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ email, challenge, isResent, onSubmit, onResend, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { challengeId, codeLength } = challenge;
  // An incomplete code is not sent, because it would use up one of the challenge's attempts.
  const schema = sessionInputSchema.extend({ code: sessionInputSchema.shape.code.min(codeLength) });
  const form = useSchemaForm(schema, { challengeId, code: '' });
  const submission = useFormSubmission(form, onSubmit);

  const code = normalizeSignInCode(useWatch({ control: form.control, name: 'code' }));
  const submitCompleteCode = useEffectEvent(submission.submitForm);
  useEffect(() => {
    if (code.length === codeLength) submitCompleteCode();
  }, [code, codeLength]);

  return (
    <FormLayout title={t('signIn.codeTitle')} submitLabel={t('signIn.signIn')} submission={submission}>
      <Text color="textMuted">{t('signIn.codeIntroduction', { email, codeLength })}</Text>
      {isResent && <Notice message={t('signIn.useNewestEmail')} />}
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
        style={{ fontSize: TYPOGRAPHY.title.fontSize, letterSpacing: 6 }}
      />
      <Column align="flex-start">
        <ResendButton onResend={onResend} />
        <Button variant="link" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </FormLayout>
  );
}
