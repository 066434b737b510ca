import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Parsing removes every property that the response schema does not name, so a selected column cannot leak. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (body) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(body));
  };
};
