import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from '@/services/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

const { addEventListener, configure } = jest.mocked(NetInfo);

function emitNetworkState(state) {
  addEventListener.mock.lastCall?.[0](state);
}

test('turns off the internet reachability request', () => {
  createNativeNetworkMonitor();

  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('for the state %j, isOnline is %p', (state, expected) => {
  const network = createNativeNetworkMonitor();

  emitNetworkState(state);

  expect(network.isOnline()).toBe(expected);
});

test('notifies only when isOnline changes', () => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribe(listener);

  for (const type of ['wifi', 'cellular', 'none', 'none', 'wifi']) emitNetworkState({ type });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
