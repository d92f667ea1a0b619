export type Passkeys = object;

export function createNativePasskeys(): Passkeys {
  return {};
}
