import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The key of per-address limits: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
export function getClientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
