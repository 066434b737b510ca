import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns `portCount` distinct loopback ports that were free a moment ago, for programs that cannot listen on port 0. */
export async function reservePorts(portCount) {
  const listeners = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const ports = listeners.map((listener) => listener.address().port);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return ports;
}
