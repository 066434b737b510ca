import { problemDetailsSchema } from '@fach/domain/errors/problem-details';
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ApiServer } from './api-server.ts';
import type { Access } from './authentication.ts';

function getSecurityRequirements(access: Access | undefined): Record<string, string[]>[] {
  if (access === 'public') return [];
  if (access === 'optional') return [{}, { bearerToken: [] }];
  return [{ bearerToken: [] }];
}

/** Serves `/openapi.json`, which describes every route that is registered after this call. */
export async function registerOpenApi(server: ApiServer): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fach API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { access } = input.route.config ?? {};
      const schema = {
        description: `Access: ${String(access)}`,
        security: getSecurityRequirements(access),
        ...input.schema,
      };
      const response = { ...(schema.response as object | undefined), default: problemDetailsSchema };
      return jsonSchemaTransform({ ...input, schema: { ...schema, response } });
    },
  });

  server.get('/openapi.json', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: () => server.swagger(),
  });
}
