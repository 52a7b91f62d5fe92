import type { NetworkMonitor } from '@/platform/network';

export type FakeNetworkMonitor = NetworkMonitor & { setOffline(isOffline: boolean): void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const reconnectListeners = new Set<() => void>();
  let isOffline = false;

  return {
    isOffline: async () => isOffline,
    setOffline(nextIsOffline) {
      const hasReconnected = isOffline && !nextIsOffline;
      isOffline = nextIsOffline;
      if (hasReconnected) reconnectListeners.forEach((listener) => listener());
    },
    addReconnectListener(listener) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
  };
}
