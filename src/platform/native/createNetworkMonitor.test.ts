import { nativeNetInfo } from '@tests/support/nativeModules/reactNativeModules';
import { DeviceEventEmitter } from 'react-native';

import { createNetworkMonitor } from './createNetworkMonitor';

function emitConnectionStates(states) {
  for (const isConnected of states) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
  }
}

const fetchMock = jest.fn(() => new Promise(() => {}));
globalThis.fetch = fetchMock;

let network;

beforeEach(async () => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  network = createNetworkMonitor();
  await network.isOffline();
});

test('sends no reachability request', () => {
  emitConnectionStates([false, true]);

  expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s gives isOffline %s', async (isConnected, expectedIsOffline) => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ isConnected });

  expect(await network.isOffline()).toBe(expectedIsOffline);
});

test('isOffline is false when the native call rejects', async () => {
  nativeNetInfo.getCurrentState.mockRejectedValueOnce(new Error('state unavailable'));

  expect(await network.isOffline()).toBe(false);
});

test.each([
  [[true, true], 0],
  [[false, null], 0],
  [[false, true, true], 1],
  [[false, null, true], 1],
  [[false, true, false, true], 2],
])('the states %j call the reconnect listener %i times', (states, expectedCallCount) => {
  const listener = jest.fn();
  network.addReconnectListener(listener);

  emitConnectionStates(states);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('does not call an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = network.addReconnectListener(listener);

  unsubscribe();
  emitConnectionStates([false, true]);

  expect(listener).not.toHaveBeenCalled();
});
