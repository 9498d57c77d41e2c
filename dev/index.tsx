import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { DevEnvironment } from './DevEnvironment';

// `require` evaluates only the chosen module: native adapters throw at import in a browser.
// The environment is created before DevApp is loaded, because a phone needs its crypto global first.
const environment: DevEnvironment =
  Platform.OS === 'web'
    ? (require('./browser/environment') as typeof import('./browser/environment')).createBrowserEnvironment()
    : (require('./deviceEnvironment') as typeof import('./deviceEnvironment')).createDeviceEnvironment();

const { DevApp } = require('./DevApp') as typeof import('./DevApp');

registerRootComponent(() => <DevApp environment={environment} />);
