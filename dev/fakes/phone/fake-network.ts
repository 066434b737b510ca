import type { Network } from '@fach/mobile/src/ports/network.ts';

interface FakeNetwork extends Network {
  isOnline: boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const network: FakeNetwork = {
    isOnline: true,
    setOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return network;
}
