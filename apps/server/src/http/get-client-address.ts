import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the subject of per-address limits: the IPv4 address, or the /64 network that one IPv6 client controls. */
export function getClientAddress(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  return String(address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${request.ip}/64`));
}
