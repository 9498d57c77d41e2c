import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import englishLocale from './plugins/locales/en.json';

const VARIANTS = new Map([
  ['development', { name: 'Walkdown Dev', slug: 'walkdown-development', applicationId: 'app.walkdown.development' }],
  ['preview', { name: 'Walkdown Preview', slug: 'walkdown-preview', applicationId: 'app.walkdown.preview' }],
  ['production', { name: 'Walkdown', slug: 'walkdown', applicationId: 'app.walkdown' }],
]);

// Expo cannot load src/constants/palettes.ts from this file. A test compares these values with it.
const COLORS = { accent: '#0A5FD1', lightBackground: '#F3F5F7', darkBackground: '#0C1014' };

// Expo's template or a library's manifest declares each of these. The system pickers need no storage permission.
// DETECT_SCREEN_CAPTURE must stay, because expo-screen-capture registers its callback when the app starts.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const variantName = process.env.APP_VARIANT || 'production';
const variant = VARIANTS.get(variantName);
if (!variant) throw new RangeError(`APP_VARIANT "${variantName}" is not one of ${[...VARIANTS.keys()].join(', ')}`);

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();

const config: ExpoConfig = {
  name: variant.name,
  slug: variant.slug,
  scheme: 'walkdown',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: COLORS.accent,
  locales: { en: './plugins/locales/en.json', de: './plugins/locales/de.json' },
  ios: {
    bundleIdentifier: variant.applicationId,
    supportsTablet: true,
    infoPlist: {
      ...englishLocale.ios,
      // iOS ignores NSAllowsArbitraryLoads beside NSAllowsLocalNetworking, which Expo's template sets.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: variant.applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.accent,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
    // `cameraPermission: false` would remove the camera permission from the Scanner too.
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    // Its backup rules also cover a device-to-device transfer, which ignores `allowBackup` since Android 12.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: COLORS.lightBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.darkBackground },
      },
    ],
    ['react-native-ble-plx', { neverForLocation: true }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './plugins/withNetworkSecurityConfig.ts',
    './plugins/withOptionalHardware.ts',
  ],
  // Android terminates the app if it mounts a map without a key.
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
