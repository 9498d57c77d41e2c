import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const OPTIONAL_FEATURES = ['bluetooth', 'camera', 'camera.autofocus', 'location', 'wifi'];

/** Each permission implies required hardware, which would hide the app from panel PCs and camera-free tablets. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return modConfig;
  });

export default withOptionalHardware;
