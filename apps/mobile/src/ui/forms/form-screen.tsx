import { usePreventRemove, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../use-confirmation.ts';
import { FormLayout, type FormLayoutProps } from './form-layout.tsx';
import { useFormDraft } from './use-form-draft.ts';
import { useFormSubmission } from './use-form-submission.ts';

interface FormScreenProps<Input extends FieldValues, Output, Result> extends Omit<FormLayoutProps, 'submission'> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Keeps the input through an app restart, under this name. */
  draftName?: string;
  onSubmit: (values: Output) => Promise<Result>;
  /** Leaves the screen. The default goes back. */
  onSuccess?: (result: Result) => void;
}

/** A form that saves and then closes. Leaving it with unsaved changes asks first. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  draftName,
  onSubmit,
  onSuccess,
  ...layoutProps
}: FormScreenProps<Input, Output, Result>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const deleteDraft = useFormDraft(form, draftName);
  const { isDirty } = useFormState({ control: form.control });
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmDiscard(leaveScreen: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDraft();
      setIsLeaving(true);
      leaveScreen();
    }
  }

  const disablePrevention = usePreventRemove(isDirty && !isLeaving, ({ repeat }) => void confirmDiscard(repeat));

  const submission = useFormSubmission(form, async (values) => {
    const result = await onSubmit(values);
    await deleteDraft();
    setIsLeaving(true);
    disablePrevention();
    if (onSuccess) {
      onSuccess(result);
    } else {
      router.back();
    }
  });

  return <FormLayout {...layoutProps} submission={submission} />;
}
