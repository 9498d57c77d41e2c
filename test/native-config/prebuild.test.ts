import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { palettes } from '@/constants/palettes';

import { dependencies, version } from '../../package.json';
import englishLocale from '../../plugins/locales/en.json';
import { generateNativeProjects, PROJECT_DIRECTORY } from './generateNativeProjects';

const PREBUILD_TIMEOUT_MS = 300_000;
const { getMainActivityOrThrow, getMainApplicationOrThrow, getMainApplicationMetaDataValue, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'walkdown-prebuild-'));
let infoPlist;
let androidManifest;

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readAndroidResource(relativePath) {
  return readOutputFile(`android/app/src/main/res/${relativePath}`);
}

/** The permissions that remain after Gradle has merged the manifests of the app and its dependencies. */
async function getMergedPermissions() {
  const libraryPaths = Object.keys(dependencies)
    .map((name) => path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = [androidManifest, ...(await Promise.all(libraryPaths.map(readAndroidManifestAsync)))];
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);

  const names = new Set<string>(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

beforeAll(async () => {
  await generateNativeProjects(outputDirectory, { APP_VARIANT: 'production', GOOGLE_MAPS_API_KEY: 'maps-key' });
  infoPlist = plist.parse(readOutputFile('ios/Walkdown/Info.plist'));
  androidManifest = await readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  test('has the version of package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test('registers the walkdown scheme and no development scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['walkdown', 'app.walkdown'] }]);
  });

  test('targets phones and tablets', () => {
    expect(readOutputFile('ios/Walkdown.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('supports all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test('follows the appearance of the device', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('allows arbitrary loads without a key that overrides it', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('has the English usage descriptions and no default of a library', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual(englishLocale.ios);
  });

  test.each(['en', 'de'])('translates each usage description into %s', (language) => {
    const strings = readOutputFile(`ios/Walkdown/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/^\w+/gm)).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

describe('Android', () => {
  test('registers the walkdown scheme and no development scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest)).toEqual(['walkdown']);
  });

  test('does not lock the orientation', () => {
    expect(getMainActivityOrThrow(androidManifest).$['android:screenOrientation']).toBe('unspecified');
  });

  test('requests only the permissions that the app uses', async () => {
    expect(await getMergedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('requests the location only up to Android 11, where a Bluetooth scan needs it', () => {
    expect(androidManifest.manifest['uses-permission-sdk-23'].map(({ $ }) => $)).toEqual([
      { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION', 'android:maxSdkVersion': '30' },
      { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
    ]);
  });

  test('does not require a camera', () => {
    expect(androidManifest.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('references the network security configuration', () => {
    expect(getMainApplicationOrThrow(androidManifest).$['android:networkSecurityConfig']).toBe(
      '@xml/network_security_config',
    );
  });

  test.each(['system', 'user'])('trusts %s certificate authorities', (source) => {
    expect(readAndroidResource('xml/network_security_config.xml')).toContain(`<certificates src="${source}" />`);
  });

  test('permits cleartext traffic', () => {
    expect(readAndroidResource('xml/network_security_config.xml')).toContain(
      '<base-config cleartextTrafficPermitted="true">',
    );
  });

  test('keeps secrets out of backups and device transfers', () => {
    expect(getMainApplicationOrThrow(androidManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('has the key from GOOGLE_MAPS_API_KEY', () => {
    expect(getMainApplicationMetaDataValue(androidManifest, 'com.google.android.geo.API_KEY')).toBe('maps-key');
  });

  test.each([
    ['values', 'iconBackground', palettes.light.accent],
    ['values', 'splashscreen_background', palettes.light.background],
    ['values-night', 'splashscreen_background', palettes.dark.background],
  ])('%s has the palette color for %s', (directory, name, expectedColor) => {
    expect(readAndroidResource(`${directory}/colors.xml`)).toContain(`<color name="${name}">${expectedColor}</color>`);
  });
});
