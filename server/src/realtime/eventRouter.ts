import type { Dependencies } from '../dependencies.ts';
import { getMessage } from '../features/chat/messageQueries.ts';
import { closeEndedSessions, sendEvent, type ConnectionRegistry } from './connections.ts';
import type { AddressedEvent } from './events.ts';
import { SerialQueue } from './serialQueue.ts';

/** Delivers the events that processes publish to the connections of this process. */
export function createEventRouter(dependencies: Dependencies, registry: ConnectionRegistry) {
  const { logger, pool } = dependencies;
  const queue = new SerialQueue<string>((err) => logger.error({ err }, 'Failed to route an event'));

  async function deliverEvent({ audiences, event }: AddressedEvent): Promise<void> {
    const connections = registry.find(audiences);
    if (connections.length === 0) return;
    if (event.type === 'session.revoked') return closeEndedSessions(dependencies, connections);
    if (event.type !== 'message.stored') return sendEvent(connections, event);
    try {
      const message = await getMessage(pool, event.messageId);
      sendEvent(connections, { type: 'message.new', message });
    } catch (error) {
      sendEvent(connections, { type: 'events.missed' });
      throw error;
    }
  }

  function routeEvent(addressedEvent: AddressedEvent): void {
    const { event } = addressedEvent;
    // Loading a message takes time, and the conversation's later events must not overtake it.
    const key = 'conversationId' in event ? event.conversationId : event.type;
    queue.enqueue(key, () => deliverEvent(addressedEvent));
  }

  return {
    routeEvent,
    verifySessions: () =>
      routeEvent({ audiences: ['everyone'], event: { type: 'session.revoked' } }),
    waitUntilIdle: () => queue.waitUntilIdle(),
  };
}
