import { createServer } from '@fach/server/create-server';
import type { Dependencies } from '@fach/server/dependencies';
import type { ApiServer } from '@fach/server/http/api-server';
import fastifyCors from '@fastify/cors';

/** The production server, plus CORS for the browser preview. */
export function createDevServer(dependencies: Dependencies): ApiServer {
  const server = createServer(dependencies);
  server.register(fastifyCors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  return server;
}
