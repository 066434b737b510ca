import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, zstdDecompressSync } from 'node:zlib';

const DECOMPRESSORS = { gzip: gunzipSync, zstd: zstdDecompressSync, identity: (body) => body };

/** A loopback stand-in for the ingestion endpoints of Sentry and PostHog. It records each request. */
export async function startIngestionServer() {
  const ingestionServer = { requests: [], isResponding: true };
  const httpServer = createServer(async (request, response) => {
    const decompressBody = DECOMPRESSORS[request.headers['content-encoding'] ?? 'identity'];
    const body = decompressBody(await buffer(request)).toString();
    ingestionServer.requests.push({ url: request.url, headers: request.headers, body });
    if (ingestionServer.isResponding) {
      response.setHeader('content-type', 'application/json').end('{"results":{}}');
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${httpServer.address().port}`;

  return Object.assign(ingestionServer, {
    url: `http://${host}`,
    sentryDsn: `http://key@${host}/1`,
    /** A Sentry envelope has one JSON value per line. */
    listSentryEvents: () =>
      ingestionServer.requests
        .flatMap((request) => request.body.split('\n'))
        .map((line) => JSON.parse(line))
        .filter((item) => item.exception),
    stopServer() {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(() => resolve()));
    },
  });
}
