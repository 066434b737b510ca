import { toFieldError } from '@fach/domain/errors/field-errors';
import type { ProblemDetails } from '@fach/domain/errors/problem-details';
import type { Locale } from '@fach/domain/locales/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { getPageLocale } from './get-page-locale.ts';
import { recordPageError } from './record-page-error.ts';
import { sendPage, type WebPage } from './send-page.ts';

export interface FormState {
  locale: Locale;
  values: Partial<Record<string, string>>;
  /** Why the last submission failed. */
  problem?: ProblemDetails;
}

// A browser submits a line break as CRLF, which would count as two characters against a length limit.
const formValueSchema = z.string().overwrite((value) => value.replaceAll('\r\n', '\n'));
const formValuesSchema = z.record(z.string(), formValueSchema.catch('')).catch({});

/** Returns the values that `request` submitted: none for a GET request. */
export function getFormState(request: FastifyRequest): FormState {
  return { locale: getPageLocale(request), values: formValuesSchema.parse(request.body) };
}

interface FormOptions<Input> {
  schema: z.ZodType<Input>;
  /** Performs the action, and sends the next page or a redirect. */
  onSubmit: (input: Input) => Promise<unknown>;
  /** Builds the page that contains the form. */
  buildPage: (form: FormState) => WebPage | Promise<WebPage>;
}

/** If validation or `onSubmit` fails, sends the form again with the submitted values and the error. */
export async function handleForm<Input>(
  { errorReporter }: Dependencies,
  reply: FastifyReply,
  { schema, onSubmit, buildPage }: FormOptions<Input>,
): Promise<void> {
  const form = getFormState(reply.request);
  try {
    const result = schema.safeParse(form.values, { reportInput: true });
    if (!result.success) {
      throw new ApiError('validation_failed', 'the form is invalid', { errors: result.error.issues.map(toFieldError) });
    }
    await onSubmit(result.data);
  } catch (error) {
    const problem = recordPageError(error as Error, reply, errorReporter);
    await sendPage(reply, await buildPage({ ...form, problem }));
  }
}
