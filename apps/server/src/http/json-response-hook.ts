import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import accepts from 'accepts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ApiServer } from './api-server.ts';

const MIN_COMPRESSED_LENGTH = 1024;
// The default, 11, is meant for static files. At 5, a page of offers is 8% smaller than with gzip.
// A window of 64 KiB holds any page, and is cheaper to allocate than the default of 4 MiB.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 16 } };

// A page is a few kilobytes. At that size a synchronous call costs less than the stream of a compression plugin.
function encodeJsonBody(request: FastifyRequest, reply: FastifyReply, json: string): string | Buffer {
  if (json.length < MIN_COMPRESSED_LENGTH) {
    return json;
  }
  const negotiator = accepts(request.raw);
  if (negotiator.encoding('br')) {
    reply.header('content-encoding', 'br');
    return brotliCompressSync(json, BROTLI_OPTIONS);
  }
  if (negotiator.encoding('gzip')) {
    reply.header('content-encoding', 'gzip');
    return gzipSync(json);
  }
  return json;
}

/** Compresses the JSON responses that set no `Cache-Control` of their own, and keeps them out of HTTP caches. */
export function registerJsonResponseHook(server: ApiServer): void {
  server.addHook('onSend', (request, reply, payload, done) => {
    const isJson = typeof payload === 'string' && String(reply.getHeader('content-type')).includes('json');
    if (!isJson || reply.hasHeader('cache-control')) {
      done(null, payload);
      return;
    }
    reply.header('cache-control', 'no-store');
    done(null, encodeJsonBody(request, reply, payload));
  });
}
