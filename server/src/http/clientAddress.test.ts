import type { IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { createDevConfig } from '../../dev/config.ts';
import { getClientAddress } from './clientAddress.ts';

const config = createDevConfig({ TRUSTED_PROXY_ADDRESSES: '::1, 192.0.2.0/24' });

function createRequest(remoteAddress: string, ...forwardedFor: string[]) {
  const headersDistinct = forwardedFor.length > 0 ? { 'x-forwarded-for': forwardedFor } : {};
  return { socket: { remoteAddress }, headersDistinct } as IncomingMessage;
}

test('ignores X-Forwarded-For from an untrusted peer', () => {
  expect(getClientAddress(createRequest('203.0.113.7', '198.51.100.1'), config)).toBe(
    '203.0.113.7',
  );
});

test('follows X-Forwarded-For through a chain of trusted proxies', () => {
  const request = createRequest('::1', '203.0.113.7, 192.0.2.9');

  expect(getClientAddress(request, config)).toBe('203.0.113.7');
});

test('ignores the entries that the client itself sent to the proxy', () => {
  const request = createRequest('::ffff:192.0.2.9', '198.51.100.1', '203.0.113.7');

  expect(getClientAddress(request, config)).toBe('203.0.113.7');
});

test("uses a trusted peer's own address when it forwards none", () => {
  expect(getClientAddress(createRequest('192.0.2.9'), config)).toBe('192.0.2.9');
});
