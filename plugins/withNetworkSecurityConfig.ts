import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'network_security_config';

const withResourceFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, `plugins/${RESOURCE_NAME}.xml`),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

const withManifestReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * By default, a release build on Android trusts no user-installed CA and blocks http. Plants run their own CAs,
 * and their hosts are unknown at build time. The app asks for the user's consent before it uses http.
 */
const withNetworkSecurityConfig: ConfigPlugin = (config) =>
  withPlugins(config, [withResourceFile, withManifestReference]);

export default withNetworkSecurityConfig;
