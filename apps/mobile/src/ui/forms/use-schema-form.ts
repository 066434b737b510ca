import { toFieldError } from '@fach/domain/errors/field-errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getFieldErrorMessage } from '../../api/get-error-message.ts';

/** A form that validates with the schema of its route, and words its errors like the server's field errors. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(schema, { error: (issue) => getFieldErrorMessage(toFieldError(issue), t) }),
    defaultValues,
  });
}
