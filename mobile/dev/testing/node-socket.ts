import NodeWebSocket from 'ws';

import type { NetworkService } from '@/services/network';

/** Return a real WebSocket class whose connections fail while `network` is offline. */
export function createNodeSocketClass(network: NetworkService) {
  return class extends NodeWebSocket {
    constructor(url: string) {
      super(url);
      const unsubscribe = network.subscribe((isOnline) => {
        if (!isOnline) this.terminate();
      });
      this.on('close', unsubscribe);
    }
  };
}
