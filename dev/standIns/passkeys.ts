import type { Passkeys } from '../../src/device/passkeys';

export function createPasskeysStandIn(): Passkeys {
  return {};
}
