import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.awning.app';
const ICON_BACKGROUND = '#FFF5E1';

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
];

// Expo sets NODE_ENV whenever it bundles for a release, also when Gradle or Xcode calls it.
const isRelease = process.env.NODE_ENV === 'production';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (isRelease && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
  throw new Error(`EXPO_PUBLIC_API_URL (${apiUrl}) must be an https:// URL in a release build`);
}

const config: ExpoConfig = {
  name: 'Awning',
  slug: 'awning',
  scheme: 'awning',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'Awning uses the camera only to read clock-in codes and barcodes.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Awning usa la cámara solo para leer códigos QR y códigos de barras.',
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 120,
        backgroundColor: ICON_BACKGROUND,
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-localization', { supportedLocales: { ios: ['en', 'es'] }, supportsRTL: false }],
    ['./plugins/withAndroidAccentColor.js', { light: '#B54708', dark: '#FFA726' }],
    './plugins/withoutMlKitTelemetry.js',
  ],
};

export default config;
