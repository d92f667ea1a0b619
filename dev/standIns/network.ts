import type { Network } from '../../src/device/network';
import type { Store } from '../../src/services/store';

/** Wraps `network` so that requests fail and sockets close while `isOffline` is true. */
export function createSwitchableNetwork(network: Network, isOffline: Store<boolean>): Network {
  function assertOnline(): void {
    if (isOffline.getValue()) throw new TypeError('The offline switch is on');
  }

  return {
    async fetch(request, init) {
      assertOnline();
      const response = await network.fetch(request, init);
      assertOnline();
      return response;
    },
    openSocket(url, protocols) {
      const socket = network.openSocket(url, protocols);
      function closeIfOffline(): void {
        if (isOffline.getValue()) socket.close();
      }
      socket.addEventListener('close', isOffline.subscribe(closeIfOffline));
      socket.addEventListener('open', closeIfOffline);
      closeIfOffline();
      return socket;
    },
    subscribe(listener) {
      const unsubscribeSwitch = isOffline.subscribe(() => listener(!isOffline.getValue()));
      const unsubscribeNetwork = network.subscribe(listener);
      return () => {
        unsubscribeSwitch();
        unsubscribeNetwork();
      };
    },
  };
}
