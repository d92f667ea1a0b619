import type { IncomingMessage } from 'node:http';
import type { Config } from '../config.ts';

/** Returns the client's IP address. X-Forwarded-For counts only as far as trusted proxies set it. */
export function getClientAddress(request: IncomingMessage, config: Config): string {
  const forwardedAddresses = request.headersDistinct['x-forwarded-for']?.join(',').split(',') ?? [];
  const addresses = [...forwardedAddresses, request.socket.remoteAddress ?? ''].map((address) =>
    address.trim().replace(/^::ffff:/, ''),
  );
  return addresses.findLast((address) => !config.TRUSTED_PROXY_ADDRESSES.includes(address)) ?? '';
}
