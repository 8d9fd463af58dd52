import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'com.example.vehiclecases';
const ALLOW_PLAIN_HTTP = process.env.ALLOW_PLAIN_HTTP === '1';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

// Google Play takes version codes up to 2,100,000,000.
if (!/^[1-9]\d*$/.test(BUILD_NUMBER) || Number(BUILD_NUMBER) > 2_100_000_000) {
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to 2100000000, not "${BUILD_NUMBER}"`);
}

const PURPOSES = {
  en: {
    NSCameraUsageDescription: 'The camera takes the photos that you add to a report.',
    NSPhotoLibraryUsageDescription: 'Only the photos that you choose are added to a report.',
    NSLocationWhenInUseUsageDescription: 'Your position is added to a report when you ask for it.',
    // The camera and location libraries link Apple's motion framework, and the store then demands this text.
    NSMotionUsageDescription: 'The camera senses how the phone is held, so that photos come out upright.',
  },
  sv: {
    NSCameraUsageDescription: 'Kameran tar de foton som du lägger till i en anmälan.',
    NSPhotoLibraryUsageDescription: 'Bara de foton som du väljer läggs till i en anmälan.',
    NSLocationWhenInUseUsageDescription: 'Din position läggs till i en anmälan när du ber om det.',
    NSMotionUsageDescription: 'Kameran känner av hur telefonen hålls, så att fotona blir rättvända.',
  },
};

const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

// Android would otherwise recreate the activity, and the gallery then fails until a restart (expo/expo#50386).
const withDisplayChangesHandled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, 'fontScale', 'density'])].join('|');
    return mod;
  });

const config: ExpoConfig = {
  name: 'Vehicle Cases',
  slug: 'vehicle-cases',
  version,
  scheme: 'vehiclecases',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: PURPOSES.en }, sv: { ios: PURPOSES.sv } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      ...PURPOSES.en,
      NSAppTransportSecurity: ALLOW_PLAIN_HTTP
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // A restored backup would bring the encrypted stores without their key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#196EC8',
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/emblem.png' },
  plugins: [
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without the scene life cycle crashes at launch (expo/expo#46664).
      { android: { usesCleartextTraffic: ALLOW_PLAIN_HTTP }, ios: { enableSceneSupport: true } },
    ],
    // Android's prebuilt package always holds the scanner, so package.json has the camera built from source.
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PURPOSES) }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/emblem.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFF',
        dark: { backgroundColor: '#12161C' },
      },
    ],
  ],
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default withDisplayChangesHandled(config);
