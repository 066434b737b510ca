import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** The variables that replace the directory store with the S3 service at `endpoint`. */
export function getS3Variables(endpoint) {
  return {
    FILE_DIRECTORY: undefined,
    S3_ENDPOINT: endpoint,
    S3_BUCKET: 'fach-files',
    S3_REGION: 'eu-central-1',
    S3_ACCESS_KEY_ID: 'test-access-key',
    S3_SECRET_ACCESS_KEY: 'test-secret-key',
  };
}

function sendError(response, status, code) {
  response.writeHead(status, { 'content-type': 'application/xml' }).end(`<Error><Code>${code}</Code></Error>`);
}

/** A loopback stand-in for PutObject and GetObject. Unlike SeaweedFS, it can be made full, with `isFull`. */
export async function startS3Server() {
  const objectsByPath = new Map();

  async function handleRequest(request, response) {
    const [objectPath] = request.url.split('?');
    const content = await buffer(request);
    if (request.method === 'PUT') {
      if (s3Server.isFull) return sendError(response, 507, 'InsufficientStorage');
      objectsByPath.set(objectPath, content);
      return response.end();
    }
    return objectsByPath.has(objectPath)
      ? response.end(objectsByPath.get(objectPath))
      : sendError(response, 404, 'NoSuchKey');
  }

  const httpServer = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  const s3Server = { url: `http://127.0.0.1:${httpServer.address().port}`, isFull: false };
  return s3Server;
}
