import { render, screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';

import { DevApp } from '../../dev/DevApp';
import { createDeviceEnvironment } from '../../dev/deviceEnvironment';
import { resetInstallation } from '../../dev/resetInstallation';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '127.0.0.1:8081' } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  supportedAuthenticationTypesAsync: async () => [],
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-webview', () => ({}));

beforeAll(() => {
  Object.assign(performance, { rnStartupTiming: { startTime: 0 } });
});

test('the app starts with the native adapters and shows the sample data', async () => {
  render(<DevApp environment={createDeviceEnvironment()} />);

  expect(await screen.findByText('Filling line 1')).toBeOnTheScreen();
});

test('installing the sample data writes no secret that requires a biometric prompt', async () => {
  await resetInstallation(createDeviceEnvironment(), 'sample');

  const protectedWrites = jest
    .mocked(setItemAsync)
    .mock.calls.filter(([, , options]) => options?.requireAuthentication);
  expect(protectedWrites).toEqual([]);
});
