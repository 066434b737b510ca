import { toFieldError } from '@fach/domain/errors/field-errors';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';

const MAX_REPORTED_ERROR_COUNT = 30;

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) {
      return { value: result.data };
    }
    const issues = result.error.issues.slice(0, MAX_REPORTED_ERROR_COUNT);
    const detail = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
    return { error: new ApiError('validation_failed', detail, { errors: issues.map(toFieldError) }) };
  };
