import '@/services/native/installCrypto';

import Constants from 'expo-constants';

import { createNativeServices } from '@/services/native/createNativeServices';
import { createNativeKeyValueStorage } from '@/services/native/keyValueStorage';

import type { DevEnvironment } from './DevEnvironment';
import { createFakeServices } from './fakes/createFakeServices';
import { SCADA_PORT } from './ports';

/** On a phone: the native adapters, with simulated stations and fake diagnostics. */
export function createDeviceEnvironment(): DevEnvironment {
  const disk = createNativeKeyValueStorage('walkdown-dev');
  const fakes = createFakeServices(disk);
  const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

  return {
    services: { ...createNativeServices(), bluetooth: fakes.bluetooth, diagnostics: fakes.diagnostics },
    fakes,
    disk,
    serverAddress: { scheme: 'http', host: metroHost, port: SCADA_PORT },
  };
}
