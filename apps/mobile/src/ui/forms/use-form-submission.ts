import { useEffect, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/api-errors.ts';
import { getErrorMessage, getFieldErrorMessage } from '../../api/get-error-message.ts';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** Validates `form` and calls `onSubmit`. A failure keeps the input, and shows the server's errors at their fields. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { t } = useTranslation();
  const [requestErrorMessage, setRequestErrorMessage] = useState<string>();
  const [hasInvalidFields, setHasInvalidFields] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // The second press of a double tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  useEffect(() => {
    return form.subscribe({
      formState: { errors: true },
      callback: ({ errors = {} }) => {
        if (Object.keys(errors).length === 0) setHasInvalidFields(false);
      },
    });
  }, [form]);

  function showRequestError(error: unknown): void {
    setRequestErrorMessage(getErrorMessage(error, t));
    const fieldErrors = error instanceof ApiError ? error.problem.errors : undefined;
    for (const fieldError of fieldErrors ?? []) {
      form.setError(
        fieldError.path as FieldPath<Input>,
        { message: getFieldErrorMessage(fieldError, t) },
        { shouldFocus: true },
      );
    }
  }

  function submitForm(): void {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setRequestErrorMessage(undefined);
    const validateAndSubmit = form.handleSubmit(
      (values) => onSubmit(values),
      () => setHasInvalidFields(true),
    );
    void validateAndSubmit()
      .catch(showRequestError)
      .finally(() => {
        isSubmittingRef.current = false;
        setIsSubmitting(false);
      });
  }

  const errorMessage = requestErrorMessage ?? (hasInvalidFields ? t('errors.codes.validation_failed') : undefined);
  return { submitForm, isSubmitting, errorMessage };
}
