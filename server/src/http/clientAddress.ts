import type { IncomingMessage } from 'node:http';
import { BlockList, isIPv6 } from 'node:net';
import type { Config } from '../config.ts';

function getFamily(address: string) {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

function createAddressList(ranges: string[]): BlockList {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = '', prefixLength] = range.split('/');
    if (prefixLength) list.addSubnet(address, Number(prefixLength), getFamily(address));
    else list.addAddress(address, getFamily(address));
  }
  return list;
}

/** Returns the client's IP address. X-Forwarded-For counts only as far as trusted proxies set it. */
export function getClientAddress(request: IncomingMessage, config: Config): string {
  const proxies = createAddressList(config.TRUSTED_PROXY_ADDRESSES);
  const forwardedAddresses = request.headersDistinct['x-forwarded-for']?.join(',').split(',') ?? [];
  const addresses = [...forwardedAddresses, request.socket.remoteAddress ?? ''].map((address) =>
    address.trim().replace(/^::ffff:/, ''),
  );
  const clientIndex = addresses.findLastIndex(
    (address) => !proxies.check(address, getFamily(address)),
  );
  return addresses[Math.max(clientIndex, 0)] ?? '';
}
