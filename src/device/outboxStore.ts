export type OutboxStore = object;

export function createNativeOutboxStore(): OutboxStore {
  return {};
}
