import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'com.example.vehiclecases';
const ALLOW_PLAIN_HTTP = process.env.ALLOW_PLAIN_HTTP === '1';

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
    ['expo-build-properties', { android: { usesCleartextTraffic: ALLOW_PLAIN_HTTP } }],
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

export default config;
