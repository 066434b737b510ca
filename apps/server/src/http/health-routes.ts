import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './api-error.ts';
import type { ApiServer } from './api-server.ts';

const healthSchema = z.object({ status: z.string() });

export function registerHealthRoutes(server: ApiServer, { database }: Dependencies): void {
  server.get('/health/live', {
    config: { access: 'public' },
    schema: { response: { 200: healthSchema } },
    handler: () => ({ status: 'ok' }),
  });

  server.get('/health/ready', {
    config: { access: 'public' },
    schema: { response: { 200: healthSchema } },
    handler: async () => {
      try {
        await sql`select from sessions limit 0`.execute(database);
      } catch (error) {
        throw new ApiError('database_unavailable', 'the database is unreachable or not migrated', { cause: error });
      }
      return { status: 'ok' };
    },
  });
}
