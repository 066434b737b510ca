import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

/**
 * A loopback server that speaks the protocol of Expo's push service.
 * `handleRequest` maps a request's body to `{ status, body }`; if it returns nothing, the request gets no response.
 */
export async function startExpoServer() {
  const httpServer = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    expoServer.requests.push({ path: request.url, authorization: request.headers.authorization, body });
    const result = expoServer.handleRequest(body);
    if (result) {
      response.writeHead(result.status ?? 200, { 'content-type': 'application/json' });
      response.end(JSON.stringify(result.body));
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const expoServer = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requests: [],
    handleRequest: acceptMessages,
    stop() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  };
  return expoServer;
}

export function acceptMessages(messages) {
  return { body: { data: messages.map((message) => ({ status: 'ok', id: `receipt-${message.to}` })) } };
}
