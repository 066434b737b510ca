import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as wait } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

/**
 * Starts a TCP proxy to `targetUrl` for the current test. `url` is `targetUrl` with the proxy's address.
 * Its modes are `forward`, `refuse` (resets each connection) and `hang` (accepts it and sends nothing).
 */
export async function startFaultProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port };
  const sockets = new Set();
  let mode = 'forward';
  let latencyMs = 0;
  let faultCount = 0;

  async function* delayChunks(chunks) {
    for await (const chunk of chunks) yield await wait(latencyMs, chunk);
  }

  const tcpServer = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (mode === 'forward') {
      pipeline(socket, delayChunks, connect({ ...target, noDelay: true }), socket, () => socket.destroy());
      return;
    }
    faultCount++;
    if (mode === 'refuse') socket.resetAndDestroy();
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${tcpServer.address().port}`;

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    tcpServer.close();
    closeConnections();
  });

  return {
    url: url.href,
    getFaultCount: () => faultCount,
    setLatency(newLatencyMs) {
      latencyMs = newLatencyMs;
    },
    setMode(newMode) {
      mode = newMode;
      closeConnections();
    },
  };
}
