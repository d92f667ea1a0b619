import type { OutboxStore } from '../../src/device/outboxStore';
import type { KeyValueStore } from '../../src/device/storage';

export function createOutboxStoreStandIn(storage: KeyValueStore): OutboxStore {
  return { storage };
}
